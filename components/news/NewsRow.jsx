import { View } from 'react-native';
import { dateOf } from '../../utils/dates';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { Row } from '../ui/Row';

const THUMBNAIL = { width: 72, height: 72, borderRadius: 12 };

export function NewsRow({ item: { id, title, thumbnailUrl, publishedAt } }) {
  const picture = thumbnailUrl ? (
    <Picture path={thumbnailUrl} style={THUMBNAIL} />
  ) : (
    <View className="items-center justify-center bg-accent/15" style={THUMBNAIL}>
      <Icon name="newspaper-outline" tone="accent" size={28} />
    </View>
  );
  return <Row href={`/news/${id}`} leading={picture} title={title} detail={dateOf(publishedAt)} />;
}
