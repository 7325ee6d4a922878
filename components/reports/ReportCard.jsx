import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ZoomablePicture } from '../ui/ZoomablePicture';
import { ReportStatus } from './ReportRow';

export function ReportCard({ report: { photos, status, description, addressText } }) {
  const { t } = useTranslation();
  const cover = (
    <View className="flex-row gap-0.5">
      {photos.map((photo, index) => (
        <ZoomablePicture
          key={photo.id}
          {...photo}
          isPrivate
          label={t('photos.numbered', { number: index + 1 })}
          className="flex-1"
          style={{ height: 160 }}
        />
      ))}
    </View>
  );
  return (
    <Card cover={cover}>
      <ReportStatus status={status} />
      <Text>{description}</Text>
      {addressText && <Text tone="muted">{addressText}</Text>}
    </Card>
  );
}
