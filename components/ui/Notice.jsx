import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  info: { box: 'border-border', tone: 'accent', icon: 'information-circle-outline' },
  warning: { box: 'border-warning', tone: 'warning', icon: 'alert-circle-outline' },
  danger: { box: 'border-danger', tone: 'danger', icon: 'alert-circle-outline' },
};

/** A message in the flow of a screen, with any buttons as children. Problems are read aloud. */
export function Notice({ kind = 'info', icon, message, children }) {
  const { box, tone, icon: usualIcon } = KINDS[kind];
  const isProblem = kind !== 'info';
  useAnnouncement(isProblem && message);
  return (
    <View className={`gap-3 rounded-2xl border-2 bg-card px-4 py-3 ${box}`}>
      <View className="flex-row items-center gap-3">
        <Icon name={icon ?? usualIcon} tone={tone} />
        <Text
          variant={isProblem ? 'strong' : 'body'}
          tone={isProblem ? tone : 'ink'}
          className="flex-1"
        >
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
