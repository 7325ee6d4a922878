import { View } from 'react-native';
import { Text } from './Text';

export function SectionTitle({ children }) {
  return (
    <Text role="heading" aria-level={2} variant="eyebrow" tone="muted" className="mt-2">
      {children}
    </Text>
  );
}

export function Section({ title, children }) {
  return (
    <View className="gap-2.5">
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}
