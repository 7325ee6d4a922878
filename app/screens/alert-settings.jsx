import { useTranslation } from 'react-i18next';
import { PushInvitation } from '../../components/alerts/PushInvitation';
import { TOPIC_ICONS } from '../../components/alerts/topicIcons';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { PermissionNotice } from '../../components/ui/PermissionNotice';
import { Screen } from '../../components/ui/Screen';
import { Scroll } from '../../components/ui/Scroll';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { usePush } from '../../context/PushContext';
import { useSession } from '../../context/SessionContext';
import { useTopics } from '../../hooks/useTopics';
import { TOPICS } from '../../rules/alerts';

export default function AlertSettings() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { permission } = usePush();
  const { topics, toggle } = useTopics();

  return (
    <Screen eyebrow={t('more.you')} title={t('alerts.settings')}>
      <Scroll>
        <PushInvitation />
        {permission === 'denied' && <PermissionNotice message={t('alerts.denied')} />}
        {!user && (
          <Notice message={t('alerts.guest')}>
            <Button variant="outline" label={t('account.signIn')} href="/screens/sign-in" />
          </Notice>
        )}
        <Section title={t('alerts.notifyMe')}>
          {TOPICS.map((topic) => (
            <SwitchRow
              key={topic}
              icon={TOPIC_ICONS[topic]}
              title={t(`alerts.topics.${topic}`)}
              detail={topic === 'general' && t('alerts.alwaysOn')}
              value={topics.includes(topic)}
              disabled={!user || topic === 'general'}
              onChange={() => toggle(topic)}
            />
          ))}
        </Section>
        <Text tone="muted">{t('alerts.homeShowsAll')}</Text>
      </Scroll>
    </Screen>
  );
}
