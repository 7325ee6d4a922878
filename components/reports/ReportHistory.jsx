import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../hooks/useNow';
import { nearDayAndTime } from '../../utils/dates';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { TownHallReply } from './TownHallReply';

export function ReportHistory({ report: { createdAt, updates } }) {
  const { t } = useTranslation();
  const today = useToday();

  const titled = updates.map((update, index) => {
    const isReplyAlone = update.status === (updates[index - 1]?.status ?? 'new');
    return {
      ...update,
      title: isReplyAlone ? t('reports.reply') : t(`reports.statuses.${update.status}`),
    };
  });
  const newestFirst = [
    { id: 'sent', createdAt, title: t('reports.sentStep') },
    ...titled,
  ].reverse();

  return (
    <Section title={t('reports.history')}>
      {newestFirst.map((step, index) => (
        <View key={step.id} className="flex-row gap-3">
          <View
            className={`ml-1 mt-1.5 h-3.5 w-3.5 rounded-full ${index === 0 ? 'bg-accent' : 'bg-muted'}`}
          />
          <View className="flex-1">
            <Text variant="strong">{step.title}</Text>
            <Text variant="small" tone="muted" className="mb-1">
              {nearDayAndTime(step.createdAt, today)}
            </Text>
            {step.message && <TownHallReply message={step.message} />}
          </View>
        </View>
      ))}
    </Section>
  );
}
