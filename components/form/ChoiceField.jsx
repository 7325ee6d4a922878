import { useController } from 'react-hook-form';
import { Chips } from '../ui/Chips';
import { Field } from './Field';

export function ChoiceField({ name, label, hint, options, multiple }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} hint={hint} problem={fieldState.error?.message}>
      <Chips
        label={label}
        options={options}
        multiple={multiple}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
