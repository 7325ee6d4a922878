import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function EmptyState({ icon, title, hint, children }) {
  return (
    <View className="items-center gap-3 px-2 py-8">
      <View className="h-20 w-20 items-center justify-center rounded-card bg-accent/10">
        <Icon name={icon} tone="accent" size={36} />
      </View>
      <Text variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      {hint && (
        <Text tone="muted" className="max-w-full text-center">
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}
