import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/DialogContext';
import { useOutbox } from '../../context/OutboxContext';
import { useApi, useSession } from '../../context/SessionContext';
import { useSignOut } from '../../hooks/useSignOut';
import { showSuccess } from '../../utils/toast';
import { ActionButton } from '../ui/Button';

/** The two ways to leave: signing out, and deleting the account. */
export function LeaveButtons() {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const { user, isStaff } = useSession();
  const count = useOutbox().items.length;
  const unsentWarning = count > 0 && t('account.unsentWarning', { count });

  async function askAndSignOut() {
    const wording = {
      title: t('account.signOutQuestion'),
      message: unsentWarning,
      confirmLabel: t('account.signOutAnyway'),
      isDangerous: true,
    };
    if (unsentWarning && !(await confirm(wording))) return;
    await signOut();
    showSuccess(t('account.signedOut'));
  }

  async function askAndDelete() {
    const isLastStaff = isStaff && (await api.get('/staff/members')).items.length === 1;
    const paragraphs = [
      isLastStaff && t('account.deletion.lastStaff'),
      t('account.deletion.message'),
      unsentWarning,
      user.provider === 'apple' && t('account.deletion.apple'),
    ];
    const isSure = await confirm({
      title: t('account.deletion.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('account.deletion.confirm'),
      isDangerous: true,
    });
    if (!isSure) return;
    await api.delete('/me');
    await signOut();
    showSuccess(t('account.deletion.done'));
  }

  return (
    <>
      <ActionButton
        variant="outline"
        icon="log-out-outline"
        label={t('account.signOut')}
        action={askAndSignOut}
      />
      <ActionButton
        variant="danger"
        icon="trash-outline"
        label={t('account.deletion.button')}
        action={askAndDelete}
      />
    </>
  );
}
