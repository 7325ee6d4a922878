import { PollRow } from '../../../components/polls/PollRow';
import { ContentList } from '../../../components/staff/ContentList';
import { useNow } from '../../../hooks/useNow';

export default function StaffPolls() {
  const now = useNow();
  return (
    <ContentList
      kind="polls"
      renderItem={(poll, href) => <PollRow poll={poll} now={now} href={href} />}
    />
  );
}
