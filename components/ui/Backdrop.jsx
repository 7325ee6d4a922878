import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The ground of every screen: a faint blue glow, and room for the status bar and any notch. */
export function Backdrop({ children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="pointer-events-none absolute inset-0 overflow-hidden">
        <View className="absolute -right-20 -top-16 h-80 w-80 rounded-full bg-primary/5" />
      </View>
      {children}
    </View>
  );
}
