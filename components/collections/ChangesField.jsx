import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useNow';
import { actualDays, scheduledDays } from '../../rules/collections';
import { addDays } from '../../rules/days';
import { dateOf, weekdayAndDate } from '../../utils/dates';
import { translatedOptions } from '../../utils/options';
import { DateInput } from '../form/DateInput';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { Fold } from '../ui/Fold';

const DAYS_AT_A_TIME = 6;

/** The rule's days for a year, with any past one that was put off until a day still to come. */
function changeableDays(collection, today) {
  const hasRule = collection.repeat === 'listed' || collection.firstDay;
  if (!hasRule) return [];
  const inAYear = addDays(today, 366);
  const putOff = actualDays(collection, today, inAYear)
    .map(({ movedFrom }) => movedFrom)
    .filter((date) => date && date < today);
  return [...putOff.sort(), ...scheduledDays(collection, today, inAYear)];
}

function fateOf(change) {
  if (!change) return 'kept';
  return change.movedTo ? 'moved' : 'cancelled';
}

function ScheduledDay({ date, change, onChange }) {
  const { t } = useTranslation();
  const fate = fateOf(change);
  const changes = {
    kept: null,
    moved: { date, movedTo: addDays(date, 1) },
    cancelled: { date, movedTo: null },
  };

  return (
    <Fold
      title={weekdayAndDate(date)}
      detail={
        fate === 'moved'
          ? t('collections.movedTo', { date: dateOf(change.movedTo) })
          : change && t('collections.fates.cancelled')
      }
    >
      <Chips
        label={weekdayAndDate(date)}
        options={translatedOptions(Object.keys(changes), 'collections.fates')}
        value={fate}
        onChange={(next) => onChange(changes[next])}
      />
      {fate === 'moved' && (
        <DateInput
          label={t('collections.newDay')}
          value={change.movedTo}
          onChange={(movedTo) => onChange({ date, movedTo })}
        />
      )}
    </Fold>
  );
}

/** The coming days that the form's rule gives, each of which can be moved or cancelled. */
export function ChangesField() {
  const { t } = useTranslation();
  const collection = useWatch();
  const { value: changes, onChange } = useController({ name: 'changes' }).field;
  const today = useToday();
  const [shownCount, setShownCount] = useState(DAYS_AT_A_TIME);

  const days = changeableDays(collection, today);
  if (days.length === 0) return null;

  const setChange = (date, change) =>
    onChange([...changes.filter((other) => other.date !== date), change].filter(Boolean));

  return (
    <Field label={t('collections.nextDays')} hint={t('collections.nextDaysHint')}>
      {days.slice(0, shownCount).map((date) => (
        <ScheduledDay
          key={date}
          date={date}
          change={changes.find((change) => change.date === date)}
          onChange={(change) => setChange(date, change)}
        />
      ))}
      {days.length > shownCount && (
        <Button
          variant="quiet"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount * 2)}
        />
      )}
    </Field>
  );
}
