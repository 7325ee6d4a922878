import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { Editor } from '../../../components/staff/Editor';
import { emergencyNumberSchema } from '../../../rules/emergency';

const BLANK = { label: '', number: '', smsOnly: false };

export default function EmergencyNumberEditor() {
  const { t } = useTranslation();
  return (
    <Editor kind="emergency" schema={emergencyNumberSchema} blank={BLANK}>
      <TextField name="label" label={t('emergency.service')} />
      <TextField
        name="number"
        label={t('fields.phone')}
        hint={t('emergency.nationalHint')}
        keyboard="phone"
      />
      <SwitchField name="smsOnly" label={t('emergency.smsOnly')} />
    </Editor>
  );
}
