import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
};

export function CheckRow({ role = 'checkbox', label, isChecked, onPress }) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      isChosen={isChecked}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-2xl border-2 bg-card px-4 py-3 ${isChecked ? 'border-accent' : 'border-border'}`}
    >
      <Icon
        name={ICONS[role][isChecked ? 'on' : 'off']}
        tone={isChecked ? 'accent' : 'muted'}
        size={26}
      />
      <Text className="flex-1">{label}</Text>
    </Touchable>
  );
}
