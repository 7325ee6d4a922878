import { useTranslation } from 'react-i18next';
import { useEvents } from '../../hooks/useEvents';
import { usePreference } from '../../hooks/usePreference';
import { AlertBanners } from '../alerts/AlertBanners';
import { PushInvitation } from '../alerts/PushInvitation';
import { CalledOff } from '../collections/CalledOff';
import { EventRow } from '../events/EventRow';
import { SignInToSend } from '../outbox/SignInToSend';
import { Section, SectionTitle } from '../ui/Section';
import { NearCollection } from './NearCollection';

const EVENT_COUNT = 3;

export function HomeHeader() {
  const { t } = useTranslation();
  const { events } = useEvents();
  const [isPushPutOff, setPushPutOff] = usePreference('pushPutOff', false);
  return (
    <>
      <AlertBanners />
      <SignInToSend />
      <CalledOff daysAhead={1} />
      <NearCollection />
      {events.length > 0 && (
        <Section title={t('home.comingUp')}>
          {events.slice(0, EVENT_COUNT).map((event) => (
            <EventRow key={event.id} event={event} />
          ))}
        </Section>
      )}
      {!isPushPutOff && <PushInvitation onLater={() => setPushPutOff(true)} />}
      <SectionTitle>{t('home.latest')}</SectionTitle>
    </>
  );
}
