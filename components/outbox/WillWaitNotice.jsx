import { useTranslation } from 'react-i18next';
import { useConnection } from '../../context/ConnectionContext';
import { useSession } from '../../context/SessionContext';
import { Notice } from '../ui/Notice';

/** Tells someone who is writing offline that they can still tap Send. */
export function WillWaitNotice() {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const { user } = useSession();
  if (isOnline) return null;
  return (
    <Notice
      kind="warning"
      icon="cloud-offline-outline"
      message={user ? t('outbox.willWait') : t('account.needsConnection')}
    />
  );
}
