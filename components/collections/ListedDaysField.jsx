import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateInput } from '../form/DateInput';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';

/** Adds days one by one to a collection that follows no rule. */
export function ListedDaysField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'days' });
  const [day, setDay] = useState(null);

  return (
    <Field label={t('fields.date')} problem={fieldState.error?.message}>
      <DateInput label={t('fields.date')} value={day} onChange={setDay} />
      <Button
        variant="outline"
        icon="add"
        label={t('collections.addDay')}
        disabled={!day || field.value.includes(day)}
        onPress={() => field.onChange([...field.value, day].sort())}
      />
    </Field>
  );
}
