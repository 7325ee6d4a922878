import { Pressable, Switch } from 'react-native';
import { useColours } from '../../hooks/useColours';
import { feel } from '../../utils/haptics';
import { Row } from './Row';

/** A thumb can tap the whole row. A screen reader finds the switch, which carries the label. */
export function SwitchRow({ value, onChange, disabled, ...row }) {
  const colours = useColours();

  function change(next) {
    feel.choice();
    onChange(next);
  }

  const control = (
    <Switch
      accessible
      // Unlike a View, a Switch ignores aria-label.
      accessibilityLabel={row.title}
      accessibilityState={{ checked: value, disabled }}
      style={{ alignSelf: 'center' }}
      value={value}
      disabled={disabled}
      onValueChange={change}
      trackColor={{ true: colours.primary, false: colours.outline }}
      thumbColor={colours.white}
      ios_backgroundColor={colours.outline}
      hitSlop={12}
    />
  );
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => !disabled && change(!value)}>
      <Row {...row} trailing={control} />
    </Pressable>
  );
}
