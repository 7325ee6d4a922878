import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Scroll } from '../../components/ui/Scroll';
import { useConnection } from '../../context/ConnectionContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useGoBack';
import { withQuery } from '../../utils/paths';
import { showSuccess } from '../../utils/toast';

/** Opens over whatever needed it, and goes back there. */
export default function SignIn() {
  const { t } = useTranslation();
  const { providers } = useServices().signIn;
  const { signIn } = useSession();
  const { isOnline } = useConnection();
  const navigation = useNavigation();
  const goBack = useGoBack();

  const [signInWith, isBusy] = useAction(async ({ authenticate }) => {
    const identity = await authenticate();
    if (!identity) return;
    const { needsProfile } = await signIn(identity.provider, identity.credentials);
    if (needsProfile) {
      const profile = withQuery('/screens/profile', { suggestedName: identity.suggestedName });
      // Someone who tired of waiting is back on their form, which must not be replaced.
      if (navigation.isFocused()) router.replace(profile);
      else router.navigate(profile);
    } else {
      showSuccess(t('account.signedIn'));
      goBack();
    }
  });

  return (
    <Screen eyebrow={t('account.title')} title={t('account.signIn')}>
      <Scroll>
        <EmptyState icon="key-outline" title={t('account.why')} hint={t('account.whyHint')} />
        {!isOnline && (
          <Notice
            kind="warning"
            icon="cloud-offline-outline"
            message={t('account.needsConnection')}
          />
        )}
        {providers.map((provider) => (
          <provider.Button
            key={provider.id}
            disabled={isBusy}
            onPress={() => signInWith(provider)}
          />
        ))}
        <Button variant="quiet" label={t('account.privacyLink')} href="/screens/privacy" />
      </Scroll>
    </Screen>
  );
}
