import { useTranslation } from 'react-i18next';
import { SignedIn } from '../../components/account/SignedIn';
import { IdeaRow } from '../../components/ideas/IdeaRow';
import { UnsentItems } from '../../components/outbox/UnsentItems';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { useOutbox } from '../../context/OutboxContext';
import { useSession } from '../../context/SessionContext';
import { useRead } from '../../hooks/useRead';

export default function MyIdeas() {
  const { t } = useTranslation();
  const { user } = useSession();
  const hasUnsent = useOutbox().items.some((item) => item.kind === 'ideas');
  const read = useRead(user && '/me/ideas');
  return (
    <Screen eyebrow={t('more.takePart')} title={t('ideas.mine')}>
      <SignedIn reason={t('ideas.signInReason')}>
        <List
          read={read}
          renderItem={(idea) => <IdeaRow idea={idea} href={`/ideas/${idea.id}`} />}
          header={
            <>
              <Button icon="add" label={t('ideas.suggest')} href="/ideas/new" />
              <UnsentItems kind="ideas" />
            </>
          }
          empty={!hasUnsent && <EmptyState icon="bulb-outline" title={t('ideas.empty')} />}
        />
      </SignedIn>
    </Screen>
  );
}
