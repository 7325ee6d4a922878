import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BodyText } from '../contact/BodyText';
import { Text } from '../ui/Text';

export function TownHallReply({ message }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1 rounded-2xl border-2 border-border bg-card p-4">
      <Text variant="eyebrow" tone="accent">
        {t('townHall.title')}
      </Text>
      <BodyText>{message}</BodyText>
    </View>
  );
}
