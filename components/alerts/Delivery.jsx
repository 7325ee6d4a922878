import { useTranslation } from 'react-i18next';
import { useRead } from '../../hooks/useRead';
import { dotted } from '../../utils/dotted';
import { Text } from '../ui/Text';

const REFRESH_MS = 1500;

/** Deliveries are not announced live, so `path` is read again while any of its `alerts` has some to go. */
export function useDeliveryRefresh(path, alerts) {
  const isSending = alerts.some(({ delivery }) => delivery.pending > 0);
  useRead(isSending ? path : null, { refreshInterval: REFRESH_MS });
}

/** What became of an alert's pushes. Apple and Google say "accepted", never "read". */
export function Delivery({ alert: { sendPush, delivery } }) {
  const { t } = useTranslation();
  const { accepted, failed, pending } = delivery;
  const counts = dotted(
    t('alerts.delivery.accepted', { count: accepted }),
    failed > 0 && t('alerts.delivery.failed', { count: failed }),
    pending > 0 && t('alerts.delivery.pending', { count: pending }),
  );
  return (
    <Text variant="small" tone={failed > 0 ? 'warning' : 'muted'}>
      {sendPush ? counts : t('alerts.delivery.none')}
    </Text>
  );
}
