import { useTranslation } from 'react-i18next';
import { AttachmentsField } from '../../../components/files/AttachmentsField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { LinesField } from '../../../components/form/LinesField';
import { TextField } from '../../../components/form/TextField';
import { Editor } from '../../../components/staff/Editor';
import { useRead } from '../../../hooks/useRead';
import { INFO_KINDS, infoPageSchema } from '../../../rules/info';
import { valuesInUse } from '../../../utils/lists';
import { translatedOptions } from '../../../utils/options';

const BLANK = {
  kind: 'procedure',
  title: '',
  theme: '',
  body: '',
  steps: [],
  documents: [],
  formUrl: '',
  attachmentIds: [],
  attachments: [],
};

export default function PageEditor() {
  const { t } = useTranslation();
  const themes = valuesInUse(useRead('/info').data?.items, 'theme');
  return (
    <Editor kind="info" schema={infoPageSchema} blank={BLANK}>
      <ChoiceField
        name="kind"
        label={t('fields.type')}
        options={translatedOptions(INFO_KINDS, 'info.kinds')}
      />
      <TextField name="title" label={t('fields.title')} />
      <TextField name="theme" label={t('fields.theme')} suggestions={themes} />
      <TextField name="body" label={t('fields.text')} multiline />
      <LinesField
        name="steps"
        label={t('info.steps')}
        lineLabel={(number) => t('info.step', { number })}
        addLabel={t('info.addStep')}
        isOptional
        multiline
      />
      <LinesField
        name="documents"
        label={t('info.documents')}
        lineLabel={(number) => t('info.document', { number })}
        addLabel={t('info.addDocument')}
        isOptional
      />
      <TextField name="formUrl" label={t('info.formUrl')} isOptional keyboard="link" />
      <AttachmentsField />
    </Editor>
  );
}
