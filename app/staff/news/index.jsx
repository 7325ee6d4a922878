import { useTranslation } from 'react-i18next';
import { ContentList } from '../../../components/staff/ContentList';
import { Row } from '../../../components/ui/Row';
import { Tag } from '../../../components/ui/Tag';
import { dateAndTime } from '../../../utils/dates';

function NewsItemRow({ item: { title, status, publishedAt, isScheduled }, href }) {
  const { t } = useTranslation();
  return (
    <Row href={href} title={title} detail={status === 'published' && dateAndTime(publishedAt)}>
      {status === 'draft' && <Tag tone="warning" label={t('staff.statuses.draft')} />}
      {isScheduled && <Tag icon="time-outline" label={t('staff.statuses.scheduled')} />}
    </Row>
  );
}

export default function StaffNews() {
  return (
    <ContentList kind="news" renderItem={(item, href) => <NewsItemRow item={item} href={href} />} />
  );
}
