import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/DialogContext';
import { useOutbox } from '../../context/OutboxContext';
import { useApi, useSession } from '../../context/SessionContext';
import { useStorage } from '../../context/StorageContext';
import { useSignOut } from '../../hooks/useSignOut';
import { showSuccess } from '../../utils/toast';
import { ActionButton } from '../ui/Button';

const paragraphs = (...texts) => texts.filter(Boolean).join('\n\n');

/** The two ways to leave: signing out, and deleting the account. */
export function LeaveButtons() {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const { user, isStaff } = useSession();
  const { drafts } = useStorage();
  const count = useOutbox().items.length;
  const unsentWarning = count > 0 && t('account.unsentWarning', { count });

  async function askAndSignOut() {
    const draftWarning = drafts.keys().length > 0 && t('account.draftWarning');
    const message = paragraphs(unsentWarning, draftWarning);
    const wording = {
      title: t('account.signOutQuestion'),
      message,
      confirmLabel: t('account.signOutAnyway'),
      isDangerous: true,
    };
    if (message && !(await confirm(wording))) return;
    await signOut();
    showSuccess(t('account.signedOut'));
  }

  async function askAndDelete() {
    const isLastStaff = isStaff && (await api.get('/staff/members')).items.length === 1;
    const message = paragraphs(
      isLastStaff && t('account.deletion.lastStaff'),
      t('account.deletion.message'),
      unsentWarning,
      user.provider === 'apple' && t('account.deletion.apple'),
    );
    const isSure = await confirm({
      title: t('account.deletion.title'),
      message,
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
