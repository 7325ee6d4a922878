import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../context/OutboxContext';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** For when a session has ended while something waits. It shows nothing of what was written. */
export function SignInToSend() {
  const { t } = useTranslation();
  if (!useOutbox().needsSignIn) return null;
  return (
    <Notice kind="warning" message={t('outbox.needsSignIn')}>
      <Button label={t('account.signIn')} href="/screens/sign-in" />
    </Notice>
  );
}
