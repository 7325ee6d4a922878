import { useTranslation } from 'react-i18next';
import { AttachmentsField } from '../../../components/files/AttachmentsField';
import { PictureField } from '../../../components/files/PictureField';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { Editor } from '../../../components/staff/Editor';
import { StatusField } from '../../../components/staff/StatusField';
import { newsSchema } from '../../../rules/news';

const BLANK = {
  title: '',
  body: '',
  imageId: null,
  attachmentIds: [],
  attachments: [],
  status: 'published',
  publishedAt: null,
};

export default function NewsEditor() {
  const { t } = useTranslation();
  return (
    <Editor kind="news" schema={newsSchema} blank={BLANK}>
      <TextField name="title" label={t('fields.title')} />
      <TextField name="body" label={t('fields.text')} multiline />
      <PictureField />
      <AttachmentsField />
      <StatusField />
      <DateField
        name="publishedAt"
        label={t('news.publishAt')}
        hint={t('news.publishAtHint')}
        isOptional
        withTime
      />
    </Editor>
  );
}
