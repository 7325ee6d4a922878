import { useController } from 'react-hook-form';
import { DateInput } from './DateInput';
import { Field } from './Field';

export function DateField({ name, label, isOptional, hint, withTime, suggestion, onChange }) {
  const { field, fieldState } = useController({ name });

  function change(value) {
    onChange?.(value);
    field.onChange(value);
  }

  return (
    <Field label={label} isOptional={isOptional} hint={hint} problem={fieldState.error?.message}>
      <DateInput
        label={label}
        value={field.value}
        onChange={change}
        withTime={withTime}
        suggestion={suggestion}
        canClear={isOptional}
      />
    </Field>
  );
}
