import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Scroll } from '../ui/Scroll';

/** Draws its children for someone who is signed in, and tells a guest the `reason` to. */
export function SignedIn({ reason, children }) {
  const { t } = useTranslation();
  const { user } = useSession();
  if (user) return children;
  return (
    <Scroll>
      <EmptyState icon="person-outline" title={t('account.notSignedIn')} hint={reason}>
        <Button label={t('account.signIn')} href="/screens/sign-in" />
      </EmptyState>
    </Scroll>
  );
}
