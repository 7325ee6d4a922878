import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/DialogContext';
import { ActionButton } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Explains why a form opened already filled in, and offers a clean one. */
export function RestoredNotice({ draft }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  if (!draft.wasRestored) return null;

  async function startAgain() {
    const isSure = await confirm({
      title: t('forms.startAgainQuestion'),
      message: t('forms.leave.message'),
      confirmLabel: t('forms.startAgain'),
      isDangerous: true,
    });
    if (isSure) await draft.startAgain();
  }

  return (
    <Notice message={t('forms.restored')}>
      <ActionButton variant="outline" label={t('forms.startAgain')} action={startAgain} />
    </Notice>
  );
}
