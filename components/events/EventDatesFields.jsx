import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../form/DateField';
import { SwitchField } from '../form/SwitchField';

export function EventDatesFields() {
  const { t } = useTranslation();
  const isAllDay = useWatch({ name: 'allDay' });
  const [start, end] = isAllDay ? ['firstDay', 'lastDay'] : ['startsAt', 'endsAt'];
  const startValue = useWatch({ name: start });
  return (
    <>
      <SwitchField name="allDay" label={t('events.allDay')} />
      <DateField key={start} name={start} label={t(`fields.${start}`)} withTime={!isAllDay} />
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
