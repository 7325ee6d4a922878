import { useTranslation } from 'react-i18next';
import { useCollections } from '../../hooks/useCollections';
import { useToday } from '../../hooks/useNow';
import { addDays } from '../../rules/days';
import { collectionNames } from '../../utils/collectionDays';
import { Row } from '../ui/Row';

/** Today's and tomorrow's bin collections, if there are any. */
export function NearCollection() {
  const { t } = useTranslation();
  const { days, area } = useCollections();
  const today = useToday();
  return days
    ?.filter(({ date }) => date <= addDays(today, 1))
    .map((day) => (
      <Row
        key={day.date}
        href="/screens/collections"
        icon="trash-outline"
        tone="success"
        title={day.date === today ? t('collections.today') : t('collections.tomorrow')}
        detail={collectionNames(day, area)}
      />
    ));
}
