import { useTranslation } from 'react-i18next';
import { IdeaCard } from '../../../components/ideas/IdeaCard';
import { TownHallReply } from '../../../components/reports/TownHallReply';
import { Button } from '../../../components/ui/Button';
import { DeleteButton } from '../../../components/ui/DeleteButton';
import { DetailScreen } from '../../../components/ui/Screen';
import { useGoBack } from '../../../hooks/useGoBack';
import { useMine } from '../../../hooks/useMine';
import { isIdeaHandled } from '../../../rules/ideas';

export default function MyIdea() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <DetailScreen eyebrow={t('ideas.mine')} title={t('ideas.one')} read={useMine('ideas')}>
      {(idea) => (
        <>
          <IdeaCard idea={idea} />
          {idea.staffReply && <TownHallReply message={idea.staffReply} />}
          {idea.status === 'submitted' && (
            <Button
              variant="outline"
              icon="create-outline"
              label={t('common.edit')}
              href={`/ideas/${idea.id}/edit`}
            />
          )}
          <DeleteButton
            path={`/ideas/${idea.id}`}
            message={isIdeaHandled(idea) ? t('ideas.deleteHandled') : t('ideas.deleteUnhandled')}
            onDeleted={goBack}
          />
        </>
      )}
    </DetailScreen>
  );
}
