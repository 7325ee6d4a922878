import { useTranslation } from 'react-i18next';
import { collectionName } from '../../utils/collectionDays';
import { dateOf, nearDay } from '../../utils/dates';
import { dotted } from '../../utils/dotted';
import { DayBadge } from '../ui/DayBadge';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function CollectionDayRow({ day: { date, collections }, area, today }) {
  const { t } = useTranslation();
  return (
    <Row leading={<DayBadge day={date} />} title={nearDay(date, today)}>
      {collections.map((collection, index) => (
        <Text key={index} tone={collection.movedFrom ? 'warning' : 'muted'}>
          {dotted(
            collectionName(collection, area),
            collection.movedFrom &&
              t('collections.movedFrom', { date: dateOf(collection.movedFrom) }),
          )}
        </Text>
      ))}
    </Row>
  );
}
