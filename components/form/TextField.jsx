import { useController } from 'react-hook-form';
import { fold } from '../../rules/search';
import { Chip } from '../ui/Chips';
import { Input } from '../ui/Input';
import { Wrap } from '../ui/Wrap';
import { Field } from './Field';

const MAX_SUGGESTIONS = 8;

const KEYBOARDS = {
  phone: { inputMode: 'tel' },
  link: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
};

function Suggestions({ suggestions, typed, onPick }) {
  const fitting = suggestions.filter((text) => text !== typed && fold(text).includes(fold(typed)));
  if (fitting.length === 0) return null;
  return (
    <Wrap>
      {fitting.slice(0, MAX_SUGGESTIONS).map((text) => (
        <Chip key={text} label={text} onPress={() => onPick(text)} />
      ))}
    </Wrap>
  );
}

/** There is no `maxLength`: it would cut a pasted text short without a word. */
export function TextField({ name, label, isOptional, hint, keyboard, suggestions, ...input }) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  const problem = fieldState.error?.message;
  return (
    <Field label={label} isOptional={isOptional} hint={hint} problem={problem}>
      <Input
        ref={ref}
        label={label}
        accessibilityHint={hint}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        hasProblem={Boolean(problem)}
        {...KEYBOARDS[keyboard]}
        {...input}
      />
      {suggestions && (
        <Suggestions suggestions={suggestions} typed={value ?? ''} onPick={onChange} />
      )}
    </Field>
  );
}
