import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../utils/messages';
import { ActionButton } from './Button';
import { EmptyState } from './EmptyState';
import { OfflineNotice } from './OfflineNotice';
import { Skeleton } from './Skeleton';

/** What stands in the place of a read that has no data yet. */
export function NotLoaded({ read: { error, reload } }) {
  const { t } = useTranslation();
  if (!error) return <Skeleton />;
  if (error.status === 404 || error.status === 400) {
    return (
      <EmptyState
        icon="help-circle-outline"
        title={t('errors.not_found')}
        hint={t('states.goneHint')}
      />
    );
  }
  const wording = error.status
    ? { icon: 'alert-circle-outline', title: errorMessage(error.code), hint: t('states.errorHint') }
    : {
        icon: 'cloud-offline-outline',
        title: t('states.unreachable'),
        hint: t('states.unreachableHint'),
      };
  return (
    <EmptyState {...wording}>
      <ActionButton icon="refresh" label={t('common.retry')} action={reload} />
    </EmptyState>
  );
}

/** Draws `children(data)` once `read` has data. */
export function Loaded({ read, children }) {
  if (read.data === undefined) return <NotLoaded read={read} />;
  return (
    <>
      <OfflineNotice />
      {children(read.data)}
    </>
  );
}
