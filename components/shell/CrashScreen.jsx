import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { nationalNumbers } from '../../utils/emergencyNumbers';
import { EmergencyRow } from '../emergency/EmergencyRow';
import { Backdrop } from '../ui/Backdrop';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';

/** Drawn outside the providers, which may be what crashed. Emergency calls still work from it. */
export function CrashScreen({ retry }) {
  const { t, i18n } = useTranslation();

  useEffect(() => {
    hideAsync();
  }, []);

  return (
    <Backdrop>
      <ScrollView contentContainerClassName="px-5 pb-16">
        <EmptyState icon="construct-outline" title={t('states.crash')} hint={t('states.crashHint')}>
          <Button icon="refresh" label={t('common.retry')} onPress={retry} />
        </EmptyState>
        <Section title={t('emergency.title')}>
          {nationalNumbers(i18n.language).map((entry) => (
            <EmergencyRow key={entry.id} entry={entry} />
          ))}
        </Section>
      </ScrollView>
    </Backdrop>
  );
}
