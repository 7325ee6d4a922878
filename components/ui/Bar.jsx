import { View } from 'react-native';

/** A filled share of a track. It repeats a figure that a text beside it must give. */
export function Bar({ percent }) {
  return (
    <View aria-hidden className="h-2.5 overflow-hidden rounded-full bg-border">
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
