import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form/TextField';
import { Editor } from '../../../components/staff/Editor';
import { savedReplySchema } from '../../../rules/reports';

const BLANK = { text: '' };

export default function SavedReplyEditor() {
  const { t } = useTranslation();
  return (
    <Editor kind="replies" schema={savedReplySchema} blank={BLANK}>
      <TextField name="text" label={t('fields.text')} hint={t('triage.savedReplyHint')} multiline />
    </Editor>
  );
}
