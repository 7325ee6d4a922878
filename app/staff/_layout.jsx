import { useTranslation } from 'react-i18next';
import { SignedIn } from '../../components/account/SignedIn';
import { Screens } from '../../components/shell/Screens';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { Scroll } from '../../components/ui/Scroll';
import { useSession } from '../../context/SessionContext';

export default function StaffLayout() {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  if (isStaff) return <Screens />;
  return (
    <Screen eyebrow={t('townHall.title')} title={t('staff.title')}>
      <SignedIn reason={t('staff.only')}>
        <Scroll>
          <EmptyState
            icon="lock-closed-outline"
            title={t('errors.forbidden')}
            hint={t('staff.only')}
          />
        </Scroll>
      </SignedIn>
    </Screen>
  );
}
