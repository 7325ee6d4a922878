import { useTranslation } from 'react-i18next';
import { IDEA_THEMES } from '../../rules/ideas';
import { translatedOptions } from '../../utils/options';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';

export function IdeaFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="title" label={t('fields.title')} />
      <TextField name="text" label={t('ideas.text')} multiline />
      <ChoiceField
        name="theme"
        label={t('fields.theme')}
        options={translatedOptions(IDEA_THEMES, 'ideas.themes')}
      />
    </>
  );
}
