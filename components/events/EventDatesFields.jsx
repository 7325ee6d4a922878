import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addDays, daysBetween } from '../../rules/days';
import { dayOf, instantAt, timeOf } from '../../utils/dates';
import { DateField } from '../form/DateField';
import { USUAL_TIME } from '../form/DateInput';
import { SwitchRow } from '../ui/SwitchRow';

const onDay = (day, instant) => day && instantAt(day, instant ? timeOf(instant) : USUAL_TIME);

const shiftDay = (day, from, to) => addDays(day, daysBetween(from, to));
const shiftInstant = (instant, from, to) =>
  new Date(Date.parse(instant) + Date.parse(to) - Date.parse(from)).toISOString();

export function EventDatesFields() {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const { value: isAllDay, onChange: setAllDay } = useController({ name: 'allDay' }).field;
  const [start, end] = isAllDay ? ['firstDay', 'lastDay'] : ['startsAt', 'endsAt'];
  const [firstDay, startsAt] = useWatch({ name: ['firstDay', 'startsAt'] });
  const startValue = isAllDay ? firstDay : startsAt;

  function switchKeepingDays(toAllDay) {
    const { endsAt, lastDay } = getValues();
    if (toAllDay) {
      setValue('firstDay', startsAt && dayOf(startsAt));
      setValue('lastDay', endsAt && dayOf(endsAt));
    } else {
      setValue('startsAt', onDay(firstDay, startsAt));
      setValue('endsAt', onDay(lastDay, endsAt));
    }
    setAllDay(toAllDay);
  }

  function keepLength(newStart) {
    const endValue = getValues(end);
    const shift = isAllDay ? shiftDay : shiftInstant;
    const hasLength = startValue && endValue && endValue >= startValue;
    if (newStart && hasLength) setValue(end, shift(endValue, startValue, newStart));
  }

  return (
    <>
      <SwitchRow title={t('events.allDay')} value={isAllDay} onChange={switchKeepingDays} />
      <DateField
        key={start}
        name={start}
        label={t(`fields.${start}`)}
        withTime={!isAllDay}
        onChange={keepLength}
      />
      <DateField
        key={end}
        name={end}
        label={t(`fields.${end}`)}
        withTime={!isAllDay}
        isOptional
        suggestion={startValue}
      />
    </>
  );
}
