import { useController } from 'react-hook-form';
import { DateInput } from './DateInput';
import { Field } from './Field';

export function DateField({ name, label, isOptional, hint, withTime, suggestion }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} isOptional={isOptional} hint={hint} problem={fieldState.error?.message}>
      <DateInput
        label={label}
        value={field.value}
        onChange={field.onChange}
        withTime={withTime}
        suggestion={suggestion}
        canClear={isOptional}
      />
    </Field>
  );
}
