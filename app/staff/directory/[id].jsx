import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { PlaceField } from '../../../components/form/PlaceField';
import { TextField } from '../../../components/form/TextField';
import { Editor } from '../../../components/staff/Editor';
import { useRead } from '../../../hooks/useRead';
import { DIRECTORY_TYPES, directoryEntrySchema } from '../../../rules/directory';
import { valuesInUse } from '../../../utils/lists';
import { translatedOptions } from '../../../utils/options';

const BLANK = {
  type: null,
  name: '',
  category: '',
  description: '',
  phone: '',
  website: '',
  hours: '',
  address: '',
  lat: null,
  lng: null,
};

export default function EntryEditor() {
  const { t } = useTranslation();
  const categories = valuesInUse(useRead('/directory').data?.items, 'category');
  return (
    <Editor kind="directory" schema={directoryEntrySchema} blank={BLANK}>
      <ChoiceField
        name="type"
        label={t('fields.type')}
        options={translatedOptions(DIRECTORY_TYPES, 'directory.types')}
      />
      <TextField name="name" label={t('fields.name')} />
      <TextField name="category" label={t('fields.category')} isOptional suggestions={categories} />
      <TextField name="description" label={t('fields.description')} isOptional multiline />
      <TextField name="phone" label={t('fields.phone')} isOptional keyboard="phone" />
      <TextField name="website" label={t('fields.website')} isOptional keyboard="link" />
      <TextField name="hours" label={t('fields.hours')} isOptional multiline />
      <TextField name="address" label={t('fields.address')} isOptional />
      <PlaceField label={t('place.onTheMap')} isOptional />
    </Editor>
  );
}
