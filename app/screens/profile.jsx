import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '../../components/account/ProfileForm';
import { SignedIn } from '../../components/account/SignedIn';
import { Screen } from '../../components/ui/Screen';

export default function Profile() {
  const { t } = useTranslation();
  const { suggestedName } = useLocalSearchParams();
  return (
    <Screen eyebrow={t('account.title')} title={t('account.profile')}>
      <SignedIn reason={t('account.whyHint')}>
        <ProfileForm suggestedName={suggestedName} />
      </SignedIn>
    </Screen>
  );
}
