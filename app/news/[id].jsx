import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BodyText } from '../../components/contact/BodyText';
import { ShareButton } from '../../components/contact/ShareButton';
import { Attachments } from '../../components/files/Attachments';
import { Heading } from '../../components/ui/Heading';
import { DetailScreen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { ZoomablePicture } from '../../components/ui/ZoomablePicture';
import { useListedItem } from '../../hooks/useRead';
import { village } from '../../rules/village';
import { weekdayAndDate } from '../../utils/dates';

export default function NewsDetail() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <DetailScreen
      eyebrow={village.name}
      title={t('news.title')}
      read={useListedItem('/news', id, `/news/${id}`)}
    >
      {(item) => (
        <>
          {item.imageUrl && (
            <ZoomablePicture
              url={item.imageUrl}
              thumbnailUrl={item.thumbnailUrl}
              label={t('photos.picture')}
              style={{ aspectRatio: 16 / 9, borderRadius: 28 }}
            />
          )}
          <Heading>{item.title}</Heading>
          <Text tone="muted">{weekdayAndDate(item.publishedAt)}</Text>
          <BodyText>{item.body}</BodyText>
          <Attachments attachments={item.attachments} />
          <ShareButton title={item.title} page={`/pages/news/${id}`} />
        </>
      )}
    </DetailScreen>
  );
}
