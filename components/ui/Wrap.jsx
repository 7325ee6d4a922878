import { View } from 'react-native';

/** Lays tags or buttons side by side, on more lines when large text needs them. */
export function Wrap({ children }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
