import { View } from 'react-native';
import { Text } from './Text';

/** How a tab opens: a dot and an eyebrow, a two-tone title, and a short rule. */
export function TabTitle({ eyebrow, title, accent }) {
  return (
    <View className="pb-1 pt-1">
      <View className="flex-row items-center gap-2">
        <View className="h-2 w-2 rounded-full bg-accent" />
        <Text variant="eyebrow" tone="accent" className="flex-1">
          {eyebrow}
        </Text>
      </View>
      <Text role="heading" variant="display">
        {title}
        {accent && <Text variant="display" tone="accent">{` ${accent}`}</Text>}
      </Text>
      <View className="mt-1.5 h-0.5 w-24 bg-accent" />
    </View>
  );
}
