import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { Scroll } from '../components/ui/Scroll';
import { village } from '../rules/village';

export default function NotFound() {
  const { t } = useTranslation();
  return (
    <Screen eyebrow={village.name} title={t('states.notFound')}>
      <Scroll>
        <EmptyState
          icon="trail-sign-outline"
          title={t('states.noSuchPage')}
          hint={t('states.noSuchPageHint')}
        >
          <Button
            icon="home-outline"
            label={t('states.goHome')}
            onPress={() => router.dismissTo('/')}
          />
        </EmptyState>
      </Scroll>
    </Screen>
  );
}
