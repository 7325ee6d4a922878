import { useTranslation } from 'react-i18next';
import { dateOf, weekdayAndDate } from '../../utils/dates';
import { dotted } from '../../utils/dotted';
import { fullWhen } from '../../utils/eventDates';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

const ENDING_IN_A_DAY = ['allergens_kept', 'day_not_in_file', 'weekend'];

export function useProblemMessage() {
  const { t } = useTranslation();
  return ({ code, field, value, message }) =>
    t(`imports.problems.${code}`, {
      value: ENDING_IN_A_DAY.includes(code) ? value.replace(/\d{4}-\d\d-\d\d$/, dateOf) : value,
      field: field && t(`fields.${field}`),
      defaultValue: message,
    });
}

export function ProblemRow({ problem, isCalendar }) {
  const { t } = useTranslation();
  const problemMessage = useProblemMessage();
  const place = t(isCalendar ? 'imports.eventNumber' : 'imports.rowNumber', {
    number: problem.row,
  });
  return (
    <Row
      icon="alert-circle-outline"
      tone="warning"
      title={problem.row === null ? t('imports.toCheck') : place}
    >
      <Text tone="muted">{problemMessage(problem)}</Text>
    </Row>
  );
}

export function PreviewRow({ kind, item }) {
  const { t } = useTranslation();
  const allergens = item.allergens
    ?.map((allergen) => t(`canteen.allergens.${allergen}`))
    .join(', ');
  const describe = {
    menus: () => ({
      title: dotted(weekdayAndDate(item.date), item.school),
      detail: dotted(item.starter, item.main, item.dessert, allergens),
    }),
    directory: () => ({
      title: item.name,
      detail: dotted(
        t(`directory.types.${item.type}`),
        item.category,
        item.address,
        item.phone,
        item.website,
      ),
    }),
    events: () => ({ title: item.title, detail: dotted(fullWhen(item), item.placeName) }),
    collections: () => ({
      title: weekdayAndDate(item.date),
      detail: dotted(
        item.label,
        item.area,
        item.movedFrom && t('collections.movedFrom', { date: dateOf(item.movedFrom) }),
      ),
    }),
  };
  return (
    <Row {...describe[kind]()}>
      <Tag
        tone={item.action === 'add' ? 'success' : 'accent'}
        label={t(`imports.actions.${item.action}`)}
      />
    </Row>
  );
}
