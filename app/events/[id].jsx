import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BodyText } from '../../components/contact/BodyText';
import { ShareButton } from '../../components/contact/ShareButton';
import { AddToCalendar } from '../../components/events/AddToCalendar';
import { Heading } from '../../components/ui/Heading';
import { Row } from '../../components/ui/Row';
import { DetailScreen } from '../../components/ui/Screen';
import { SmallMap } from '../../components/ui/SmallMap';
import { Tag } from '../../components/ui/Tag';
import { useListedItem } from '../../hooks/useRead';
import { fullWhen } from '../../utils/eventDates';

export default function EventDetail() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <DetailScreen
      eyebrow={t('tabs.agenda')}
      title={t('events.one')}
      read={useListedItem('/events', id, `/events/${id}`)}
    >
      {(event) => (
        <>
          {event.category && <Tag label={event.category} />}
          <Heading>{event.title}</Heading>
          <Row icon="time-outline" title={fullWhen(event)} />
          {event.placeName && <Row icon="location-outline" tone="violet" title={event.placeName} />}
          {event.lat !== null && (
            <SmallMap
              place={event}
              label={t('place.mapOf', { name: event.placeName ?? event.title })}
            />
          )}
          {event.description && <BodyText>{event.description}</BodyText>}
          <AddToCalendar event={event} />
          <ShareButton title={event.title} detail={fullWhen(event)} page={`/pages/events/${id}`} />
        </>
      )}
    </DetailScreen>
  );
}
