import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../hooks/useRead';
import { Notice } from '../ui/Notice';

/** Gives the function that says whom an alert will reach. */
export function useReachMessage() {
  const { t } = useTranslation();
  const { data } = useRead('/staff/alerts/reach');
  return ({ topic, sendPush }) => {
    if (!sendPush) return t('alerts.reach.homeOnly');
    if (!data || !topic) return t('alerts.reach.guests');
    if (!data.pushEnabled) return t('alerts.reach.pushOff');
    return `${t('alerts.reach.phones', { count: data.reach[topic] })} ${t('alerts.reach.guests')}`;
  };
}

export function Reach() {
  const [topic, sendPush] = useWatch({ name: ['topic', 'sendPush'] });
  const reachMessage = useReachMessage();
  return <Notice icon="phone-portrait-outline" message={reachMessage({ topic, sendPush })} />;
}
