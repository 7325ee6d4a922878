import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/DialogContext';
import { useApi } from '../context/SessionContext';

/**
 * Saves an edit of the `version` that the form started from. If a colleague saved in between,
 * it asks before replacing their work, and gives false when the answer is no.
 */
export function useSaveVersion(path) {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();

  return (values, form) =>
    api.patch(path, { ...values, version: form.getValues('version') }).catch(async (error) => {
      if (error.code !== 'edit_conflict') throw error;
      const question = t('staff.conflict', { returnObjects: true });
      if (!(await confirm({ ...question, cancelLabel: t('forms.keepEditing'), isDangerous: true })))
        return false;
      const { version } = await api.get(path);
      return api.patch(path, { ...values, version });
    });
}
