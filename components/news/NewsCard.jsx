import { dateOf } from '../../utils/dates';
import { Card } from '../ui/Card';
import { Picture } from '../ui/Picture';
import { Text } from '../ui/Text';

export function NewsCard({ item: { id, title, thumbnailUrl, publishedAt } }) {
  return (
    <Card
      href={`/news/${id}`}
      cover={thumbnailUrl && <Picture path={thumbnailUrl} style={{ aspectRatio: 2 }} />}
    >
      <Text variant="heading">{title}</Text>
      <Text variant="small" tone="muted">
        {dateOf(publishedAt)}
      </Text>
    </Card>
  );
}
