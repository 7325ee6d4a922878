import { View } from 'react-native';
import { toggled } from '../../utils/lists';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, role = 'button', isChecked, onPress }) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      isChosen={isChecked}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-1 rounded-3xl border-2 px-4 py-2 ${isChecked ? 'border-primary bg-primary' : 'border-border bg-card'}`}
    >
      {isChecked && role === 'checkbox' && <Icon name="checkmark" tone="white" size={18} />}
      <Text variant="label" tone={isChecked ? 'white' : 'ink'} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

/** One of `options`, each `{ value, label }`. With `multiple`, `value` is a list of them. */
export function Chips({ label, options, value, onChange, multiple = false }) {
  return (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          role={multiple ? 'checkbox' : 'radio'}
          isChecked={multiple ? value.includes(option.value) : value === option.value}
          onPress={() => onChange(multiple ? toggled(value, option.value) : option.value)}
        />
      ))}
    </View>
  );
}
