import { View } from 'react-native';
import { Icon } from './Icon';

const TINTS = {
  accent: 'bg-accent/15',
  violet: 'bg-violet/15',
  pink: 'bg-pink/15',
  warning: 'bg-warning/15',
  danger: 'bg-danger/15',
  success: 'bg-success/15',
  muted: 'bg-muted/15',
};

export function IconTile({ icon, tone = 'accent' }) {
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-xl ${TINTS[tone]}`}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}
