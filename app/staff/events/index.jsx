import { useTranslation } from 'react-i18next';
import { ContentList } from '../../../components/staff/ContentList';
import { Row } from '../../../components/ui/Row';
import { Tag } from '../../../components/ui/Tag';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';
import { fullWhen } from '../../../utils/eventDates';
import { underHeadings } from '../../../utils/lists';

export default function StaffEvents() {
  const { t } = useTranslation();
  const events = useRead('/staff/events').data?.items ?? [];
  const now = useNow();
  return (
    <ContentList
      kind="events"
      items={underHeadings(events, (event) =>
        event.upcomingUntil >= now ? t('home.comingUp') : t('events.past'),
      )}
      renderItem={(event, href) => (
        <Row href={href} title={event.title} detail={fullWhen(event)}>
          {event.status === 'draft' && <Tag tone="warning" label={t('staff.statuses.draft')} />}
        </Row>
      )}
    />
  );
}
