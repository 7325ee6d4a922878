import { useTranslation } from 'react-i18next';
import { useContent } from '../../context/ContentContext';
import { useApi } from '../../context/SessionContext';
import { subjectOf } from '../../utils/paths';
import { showSuccess } from '../../utils/toast';
import { ConfirmButton } from './ConfirmButton';

/** Deletes what is at `path`, once `message` has said what that will do. */
export function DeleteButton({ path, message, onDeleted }) {
  const { t } = useTranslation();
  const api = useApi();
  const { refresh } = useContent();

  async function remove() {
    await api.delete(path).catch((error) => {
      const isGoneAlready = error.status === 404;
      if (!isGoneAlready) throw error;
    });
    showSuccess(t('common.deleted'));
    onDeleted?.();
    refresh(subjectOf(path));
  }

  const question = {
    title: t('common.deleteQuestion'),
    message,
    confirmLabel: t('common.confirmDelete'),
  };
  return (
    <ConfirmButton
      icon="trash-outline"
      label={t('common.delete')}
      question={question}
      action={remove}
    />
  );
}
