import { useTranslation } from 'react-i18next';
import { AccountDetails } from '../../components/account/AccountDetails';
import { SignedIn } from '../../components/account/SignedIn';
import { Screen } from '../../components/ui/Screen';

export default function Account() {
  const { t } = useTranslation();
  return (
    <Screen eyebrow={t('more.you')} title={t('account.title')}>
      <SignedIn reason={t('account.whyHint')}>
        <AccountDetails />
      </SignedIn>
    </Screen>
  );
}
