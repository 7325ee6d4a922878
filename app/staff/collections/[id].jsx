import { useTranslation } from 'react-i18next';
import { ChangesField } from '../../../components/collections/ChangesField';
import { RepeatFields } from '../../../components/collections/RepeatFields';
import { TextField } from '../../../components/form/TextField';
import { Editor } from '../../../components/staff/Editor';
import { useRead } from '../../../hooks/useRead';
import { collectionSchema } from '../../../rules/collections';
import { valuesInUse } from '../../../utils/lists';

const BLANK = {
  label: '',
  area: '',
  repeat: 'weekly',
  interval: 1,
  firstDay: null,
  lastDay: null,
  days: [],
  changes: [],
};

export default function CollectionEditor() {
  const { t } = useTranslation();
  const collections = useRead('/staff/collections').data?.items;
  return (
    <Editor kind="collections" schema={collectionSchema} blank={BLANK}>
      <TextField
        name="label"
        label={t('fields.label')}
        suggestions={valuesInUse(collections, 'label')}
      />
      <TextField
        name="area"
        label={t('fields.area')}
        hint={t('collections.areaHint')}
        isOptional
        suggestions={valuesInUse(collections, 'area')}
      />
      <RepeatFields />
      <ChangesField />
    </Editor>
  );
}
