import { useTranslation } from 'react-i18next';
import { useCollections } from '../../hooks/useCollections';
import { useToday } from '../../hooks/useNow';
import { addDays } from '../../rules/days';
import { collectionDays, collectionNames } from '../../utils/collectionDays';
import { nearDay } from '../../utils/dates';
import { Notice } from '../ui/Notice';

/** People put their bins out from habit, so a usual day that is off has to be said. */
export function CalledOff({ daysAhead }) {
  const { t } = useTranslation();
  const { read, area } = useCollections();
  const today = useToday();
  return collectionDays(read.data?.calledOff ?? [], area, today)
    .filter(({ date }) => date <= addDays(today, daysAhead))
    .map((day) => (
      <Notice
        key={day.date}
        kind="warning"
        icon="trash-outline"
        message={t('collections.calledOff', {
          day: nearDay(day.date, today),
          name: collectionNames(day, area),
        })}
      />
    ));
}
