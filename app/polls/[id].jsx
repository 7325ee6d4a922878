import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Ballot } from '../../components/polls/Ballot';
import { PollResults } from '../../components/polls/PollResults';
import { Heading } from '../../components/ui/Heading';
import { DetailScreen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useContent } from '../../context/ContentContext';
import { useNow } from '../../hooks/useNow';
import { useListedItem } from '../../hooks/useRead';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { isOpen, pollTiming } from '../../utils/pollTiming';

export default function Poll() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { refresh } = useContent();
  const now = useNow();
  const read = useListedItem('/polls', id, `/polls/${id}`);
  // Held here, because signing in reads the poll again and the ballot is redrawn from nothing.
  const [chosen, setChosen] = useState([]);
  const signInFirst = useSignInFirst();

  const awaitsResults = read.data && !read.data.results && !isOpen(read.data, now);
  useEffect(() => {
    if (awaitsResults) refresh('polls');
  }, [awaitsResults, now, refresh]);

  return (
    <DetailScreen eyebrow={t('more.takePart')} title={t('polls.one')} read={read}>
      {(poll) => (
        <>
          <Heading>{poll.question}</Heading>
          <Text tone="muted">{pollTiming(poll, now)}</Text>
          {isOpen(poll, now) && !poll.hasVoted && (
            <Ballot poll={poll} chosen={chosen} onChoose={setChosen} signInFirst={signInFirst} />
          )}
          {poll.results && <PollResults poll={poll} />}
        </>
      )}
    </DetailScreen>
  );
}
