// The rows of More that say what is waiting behind them.
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../context/OutboxContext';
import { useSession } from '../../context/SessionContext';
import { useCollections } from '../../hooks/useCollections';
import { useMenuWeek } from '../../hooks/useMenuWeek';
import { useNewReplies } from '../../hooks/useNewReplies';
import { useToday } from '../../hooks/useNow';
import { usePolls } from '../../hooks/usePolls';
import { useRead } from '../../hooks/useRead';
import { nearDay } from '../../utils/dates';
import { dotted } from '../../utils/dotted';
import { menusPath } from '../../utils/paths';
import { Row } from '../ui/Row';

export function CanteenRow() {
  const { t } = useTranslation();
  const dish = useMenuWeek(menusPath).days.find((day) => day.isToday)?.menu?.main;
  return (
    <Row
      href="/screens/canteen"
      icon="restaurant-outline"
      tone="warning"
      title={t('canteen.title')}
      detail={dish && t('canteen.todaysDish', { dish })}
    />
  );
}

export function CollectionsRow() {
  const { t } = useTranslation();
  const next = useCollections().days?.[0];
  const today = useToday();
  return (
    <Row
      href="/screens/collections"
      icon="trash-outline"
      tone="success"
      title={t('collections.title')}
      detail={next && nearDay(next.date, today)}
    />
  );
}

export function PollsRow() {
  const { t } = useTranslation();
  const count = usePolls().open.length;
  return (
    <Row
      href="/screens/polls"
      icon="stats-chart-outline"
      tone="success"
      title={t('polls.andIdeas')}
      detail={count > 0 && t('polls.openCount', { count })}
    />
  );
}

export function MyReportsRow() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { hasNewReply } = useNewReplies();
  const replyCount = useRead(user && '/me/reports').data?.items.filter(hasNewReply).length;
  const unsentCount = useOutbox().items.length;
  const detail = dotted(
    replyCount > 0 && t('reports.newReplies', { count: replyCount }),
    unsentCount > 0 && t('outbox.unsentCount', { count: unsentCount }),
  );
  return (
    <Row
      href="/screens/my-reports"
      icon="megaphone-outline"
      tone="pink"
      title={t('reports.mine')}
      detail={detail}
    />
  );
}

export function StaffRow() {
  const { t } = useTranslation();
  const count = useRead('/staff/overview').data?.waiting.newReports;
  return (
    <Row
      href="/staff"
      icon="business-outline"
      title={t('staff.title')}
      detail={count > 0 && t('triage.newCount', { count })}
    />
  );
}
