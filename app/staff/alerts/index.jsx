import { useTranslation } from 'react-i18next';
import { Delivery, useDeliveryRefresh } from '../../../components/alerts/Delivery';
import { TOPIC_ICONS } from '../../../components/alerts/topicIcons';
import { ContentList } from '../../../components/staff/ContentList';
import { Row } from '../../../components/ui/Row';
import { useActiveAlerts } from '../../../hooks/useActiveAlerts';
import { useToday } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';
import { dateOf, until } from '../../../utils/dates';

const PATH = '/staff/alerts';

export default function StaffAlerts() {
  const { t } = useTranslation();
  const active = useActiveAlerts();
  const today = useToday();
  useDeliveryRefresh(PATH, useRead(PATH).data?.items ?? []);

  function renderAlert(alert, href) {
    const isActive = active.some(({ id }) => id === alert.id);
    return (
      <Row
        href={href}
        icon={TOPIC_ICONS[alert.topic]}
        tone={isActive ? 'danger' : 'muted'}
        title={alert.title}
        detail={
          isActive
            ? until(alert.expiresAt, today)
            : t('alerts.endedOn', { date: dateOf(alert.expiresAt) })
        }
      >
        <Delivery alert={alert} />
      </Row>
    );
  }

  return <ContentList kind="alerts" renderItem={renderAlert} />;
}
