import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveAlerts } from '../../hooks/useActiveAlerts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToday } from '../../hooks/useNow';
import { until } from '../../utils/dates';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function AlertBanner({ alert, today }) {
  const { t } = useTranslation();
  const spoken = t('alerts.spoken', { title: alert.title });
  const expiry = until(alert.expiresAt, today);
  useAnnouncement(spoken);
  return (
    <Touchable
      href={`/alerts/${alert.id}`}
      aria-label={`${spoken}, ${expiry}`}
      className="flex-row items-center gap-3 rounded-3xl bg-alert px-4 py-3"
    >
      <Icon name="warning" tone="white" size={24} />
      <View className="flex-1">
        <Text variant="strong" tone="white">
          {alert.title}
        </Text>
        <Text variant="small" tone="white">
          {expiry}
        </Text>
      </View>
      <Icon name="chevron-forward" tone="white" size={18} />
    </Touchable>
  );
}

export function AlertBanners() {
  const today = useToday();
  return useActiveAlerts().map((alert) => (
    <AlertBanner key={alert.id} alert={alert} today={today} />
  ));
}
