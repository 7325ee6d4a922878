import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dotted } from '../../utils/dotted';
import { Bar } from '../ui/Bar';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

export function PollResults({ poll: { options, results, myOptionIds, multiple } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="eyebrow" tone="accent">
        {t('polls.voteCount', { count: results.voteCount })}
      </Text>
      {options.map(({ id, label }) => {
        const { percent } = results.options.find((result) => result.id === id);
        const share = t('polls.percent', { percent });
        const mine = myOptionIds?.includes(id) && t('polls.yourChoice');
        return (
          <View
            key={id}
            accessible
            role="group"
            aria-label={dotted(label, share, mine)}
            className="mt-2 gap-0.5"
          >
            <Text>{label}</Text>
            <View className="flex-row items-center gap-3">
              <View className="flex-1">
                <Bar percent={percent} />
              </View>
              <Text variant="strong" className="min-w-14 text-right">
                {share}
              </Text>
            </View>
            {mine && <Tag tone="success" icon="checkmark" label={mine} />}
          </View>
        );
      })}
      {multiple && (
        <Text variant="small" tone="muted" className="mt-2">
          {t('polls.overHundred')}
        </Text>
      )}
    </Card>
  );
}
