import { useTranslation } from 'react-i18next';
import { useApi, useSession } from '../../context/SessionContext';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { profileSchema } from '../../rules/accounts';
import { showSuccess } from '../../utils/toast';
import { Form } from '../form/Form';
import { TextField } from '../form/TextField';
import { Scroll } from '../ui/Scroll';
import { Text } from '../ui/Text';

export function ProfileForm({ suggestedName }) {
  const { t } = useTranslation();
  const api = useApi();
  const { user, setUser } = useSession();
  const { form, draft } = useDraftForm({
    name: `profile/${user.id}`,
    schema: profileSchema,
    defaultValues: {
      displayName: user.displayName ?? suggestedName ?? '',
      phone: user.phone ?? '',
    },
  });
  const finish = useLeaveGuard({ form, draft });

  async function save(values) {
    setUser(await api.patch('/me', values));
    showSuccess(user.displayName ? t('common.saved') : t('account.signedIn'));
    finish();
  }

  return (
    <Scroll>
      <Text tone="muted">{t('account.profileHint')}</Text>
      <Form form={form} onSubmit={save} submitLabel={t('common.save')}>
        <TextField
          name="displayName"
          label={t('account.displayName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          name="phone"
          label={t('fields.phone')}
          isOptional
          keyboard="phone"
          autoComplete="tel"
        />
      </Form>
    </Scroll>
  );
}
