import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { EditForm } from '../../../components/form/EditForm';
import { TextField } from '../../../components/form/TextField';
import { IdeaCard } from '../../../components/ideas/IdeaCard';
import { AuthorRow } from '../../../components/triage/AuthorRow';
import { DetailScreen } from '../../../components/ui/Screen';
import { useReadOnce } from '../../../hooks/useRead';
import { useSaveVersion } from '../../../hooks/useSaveVersion';
import { IDEA_STATUSES, ideaAnswerSchema } from '../../../rules/ideas';
import { translatedOptions } from '../../../utils/options';

export default function AnswerIdea() {
  const { t } = useTranslation();
  const path = `/staff/ideas/${useLocalSearchParams().id}`;
  const save = useSaveVersion(path);
  return (
    <DetailScreen eyebrow={t('staff.title')} title={t('ideas.one')} read={useReadOnce(path)}>
      {(idea) => (
        <>
          <IdeaCard idea={idea} />
          <AuthorRow item={idea} />
          <EditForm
            path={path}
            schema={ideaAnswerSchema}
            save={save}
            values={{
              status: idea.status,
              staffReply: idea.staffReply ?? '',
              version: idea.version,
            }}
          >
            <ChoiceField
              name="status"
              label={t('fields.status')}
              options={translatedOptions(IDEA_STATUSES, 'ideas.statuses')}
            />
            <TextField name="staffReply" label={t('triage.reply')} isOptional multiline />
          </EditForm>
        </>
      )}
    </DetailScreen>
  );
}
