import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { Editor } from '../../../components/staff/Editor';
import { useMenuWeek } from '../../../hooks/useMenuWeek';
import { ALLERGENS, menuSchema } from '../../../rules/menus';
import { translatedOptions } from '../../../utils/options';
import { menusPath } from '../../../utils/paths';

export default function MenuEditor() {
  const { t } = useTranslation();
  const { school = '', date = null } = useLocalSearchParams();
  const { schools } = useMenuWeek(menusPath);
  return (
    <Editor
      kind="menus"
      schema={menuSchema}
      blank={{ school, date, starter: '', main: '', dessert: '', allergens: [] }}
    >
      <TextField name="school" label={t('fields.school')} suggestions={schools} />
      <DateField name="date" label={t('fields.date')} />
      <TextField name="starter" label={t('fields.starter')} isOptional />
      <TextField name="main" label={t('fields.main')} />
      <TextField name="dessert" label={t('fields.dessert')} isOptional />
      <ChoiceField
        name="allergens"
        label={t('fields.allergens')}
        multiple
        options={translatedOptions(ALLERGENS, 'canteen.allergens')}
      />
    </Editor>
  );
}
