import { useTranslation } from 'react-i18next';
import { PollRow } from '../../components/polls/PollRow';
import { List } from '../../components/ui/List';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useNow } from '../../hooks/useNow';
import { usePolls } from '../../hooks/usePolls';
import { underHeadings } from '../../utils/lists';

export default function PollsAndIdeas() {
  const { t } = useTranslation();
  const { read, open, closed } = usePolls();
  const now = useNow();

  return (
    <Screen eyebrow={t('more.takePart')} title={t('polls.andIdeas')}>
      <List
        read={read}
        items={[...open, ...underHeadings(closed, () => t('polls.closed'))]}
        renderItem={(poll) => <PollRow poll={poll} now={now} href={`/polls/${poll.id}`} />}
        header={
          <>
            <Section title={t('ideas.title')}>
              <Row
                href="/ideas/new"
                icon="bulb-outline"
                tone="warning"
                title={t('ideas.suggest')}
              />
              <Row href="/ideas" icon="chatbubbles-outline" tone="violet" title={t('ideas.mine')} />
            </Section>
            <Section title={t('polls.open')}>
              {read.data && open.length === 0 && <Text tone="muted">{t('polls.noneOpen')}</Text>}
            </Section>
          </>
        }
      />
    </Screen>
  );
}
