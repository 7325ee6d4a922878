import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../ui/ConfirmButton';
import { Notice } from '../ui/Notice';

/** Explains why a form opened already filled in, and offers a clean one. */
export function RestoredNotice({ draft }) {
  const { t } = useTranslation();
  if (!draft.wasRestored) return null;

  const question = {
    title: t('forms.startAgainQuestion'),
    message: t('forms.leave.message'),
    confirmLabel: t('forms.startAgain'),
  };

  return (
    <Notice message={t('forms.restored')}>
      <ConfirmButton
        variant="outline"
        label={t('forms.startAgain')}
        question={question}
        action={draft.startAgain}
      />
    </Notice>
  );
}
