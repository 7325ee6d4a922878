import { useTranslation } from 'react-i18next';
import { EditForm } from '../../../components/form/EditForm';
import { IdeaFields } from '../../../components/ideas/IdeaFields';
import { DetailScreen } from '../../../components/ui/Screen';
import { useMine } from '../../../hooks/useMine';
import { ideaSchema } from '../../../rules/ideas';

export default function EditIdea() {
  const { t } = useTranslation();
  return (
    <DetailScreen eyebrow={t('ideas.one')} title={t('common.edit')} read={useMine('ideas')}>
      {({ id, title, text, theme }) => (
        <EditForm path={`/ideas/${id}`} schema={ideaSchema} values={{ title, text, theme }}>
          <IdeaFields />
        </EditForm>
      )}
    </DetailScreen>
  );
}
