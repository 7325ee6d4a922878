import { useTranslation } from 'react-i18next';
import { pollTiming } from '../../utils/pollTiming';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';

export function PollRow({ poll, now, href }) {
  const { t } = useTranslation();
  return (
    <Row
      href={href}
      icon="stats-chart-outline"
      tone={poll.closesAt > now ? 'success' : 'muted'}
      title={poll.question}
      detail={pollTiming(poll, now)}
    >
      {poll.results && (
        <Tag
          tone={poll.hasVoted ? 'success' : 'muted'}
          icon={poll.hasVoted ? 'checkmark' : undefined}
          label={t(poll.hasVoted ? 'polls.voteCountWithYours' : 'polls.voteCount', {
            count: poll.results.voteCount,
          })}
        />
      )}
    </Row>
  );
}
