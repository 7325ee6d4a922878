import { useTranslation } from 'react-i18next';
import { useConnection } from '../../context/ConnectionContext';
import { Notice } from './Notice';

export function OfflineNotice() {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  if (isOnline) return null;
  return <Notice kind="warning" icon="cloud-offline-outline" message={t('common.offline')} />;
}
