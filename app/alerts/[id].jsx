import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TOPIC_ICONS } from '../../components/alerts/topicIcons';
import { BodyText } from '../../components/contact/BodyText';
import { Heading } from '../../components/ui/Heading';
import { Row } from '../../components/ui/Row';
import { DetailScreen } from '../../components/ui/Screen';
import { Tag } from '../../components/ui/Tag';
import { useNow } from '../../hooks/useNow';
import { useListedItem } from '../../hooks/useRead';
import { dateAndTime, dayOf, until } from '../../utils/dates';

export default function AlertDetail() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const now = useNow();
  return (
    <DetailScreen
      eyebrow={t('townHall.title')}
      title={t('alerts.one')}
      read={useListedItem('/alerts/active', id, `/alerts/${id}`)}
    >
      {({ topic, title, body, sentAt, expiresAt }) => (
        <>
          <Tag tone="white" icon={TOPIC_ICONS[topic]} label={t(`alerts.topics.${topic}`)} />
          <Heading>{title}</Heading>
          <BodyText>{body}</BodyText>
          <Row
            icon="time-outline"
            tone={expiresAt > now ? 'danger' : 'success'}
            title={expiresAt > now ? until(expiresAt, dayOf(now)) : t('alerts.over')}
            detail={t('alerts.sentOn', { when: dateAndTime(sentAt) })}
          />
        </>
      )}
    </DetailScreen>
  );
}
