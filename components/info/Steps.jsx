import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BodyText } from '../contact/BodyText';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function Steps({ steps }) {
  const { t } = useTranslation();
  if (steps.length === 0) return null;
  return (
    <Section title={t('info.steps')}>
      {steps.map((step, index) => (
        <View key={index} className="flex-row items-start gap-3">
          <View className="min-w-8 items-center rounded-2xl bg-primary px-2 py-1">
            <Text variant="strong" tone="white">
              {index + 1}
            </Text>
          </View>
          <BodyText className="flex-1 pt-1">{step}</BodyText>
        </View>
      ))}
    </Section>
  );
}
