import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/lists';
import { Text } from '../ui/Text';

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
