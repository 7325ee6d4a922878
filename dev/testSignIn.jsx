import { useTranslation } from 'react-i18next';
import { Button } from '../components/ui/Button';

function testProvider(id, icon, labels) {
  function TestButton({ onPress, disabled }) {
    const { i18n } = useTranslation();
    const label = labels[i18n.resolvedLanguage] ?? labels.en;
    return (
      <Button label={label} icon={icon} variant="outline" onPress={onPress} disabled={disabled} />
    );
  }

  return {
    id,
    Button: TestButton,
    authenticate: async () => ({
      provider: 'google',
      credentials: { identityToken: `dev:${id}` },
      suggestedName: '',
    }),
  };
}

/** Two accounts that only the dev server accepts. */
export const testSignIn = {
  providers: [
    testProvider('resident', 'person-outline', { en: 'Test resident', fr: 'Habitant de test' }),
    testProvider('staff', 'briefcase-outline', { en: 'Test staff', fr: 'Agent de test' }),
  ],
};
