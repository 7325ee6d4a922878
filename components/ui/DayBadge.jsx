import { View } from 'react-native';
import { dayNumber, shortMonth } from '../../utils/dates';
import { Text } from './Text';

export function DayBadge({ day }) {
  return (
    <View className="min-w-12 items-center rounded-xl bg-primary px-1.5 py-1">
      <Text variant="heading" tone="white">
        {dayNumber(day)}
      </Text>
      <Text variant="tag" tone="white" className="-mt-1 uppercase">
        {shortMonth(day)}
      </Text>
    </View>
  );
}
