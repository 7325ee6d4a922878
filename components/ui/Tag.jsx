import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const BOXES = {
  accent: 'border-accent',
  violet: 'border-violet',
  warning: 'border-warning',
  danger: 'border-danger',
  success: 'border-success',
  muted: 'border-muted',
  white: 'border-alert bg-alert',
};

export function Tag({ label, icon, tone = 'accent' }) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-2xl border px-2.5 py-1 ${BOXES[tone]}`}
    >
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="tag" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
