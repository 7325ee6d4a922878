import { useTranslation } from 'react-i18next';
import { EmergencyRow } from '../../components/emergency/EmergencyRow';
import { OfflineNotice } from '../../components/ui/OfflineNotice';
import { Screen } from '../../components/ui/Screen';
import { Scroll } from '../../components/ui/Scroll';
import { Section } from '../../components/ui/Section';
import { useRead } from '../../hooks/useRead';
import { nationalNumbers, withoutNational } from '../../utils/emergencyNumbers';

export default function Emergency() {
  const { t, i18n } = useTranslation();
  const read = useRead('/emergency');
  const localNumbers = withoutNational(read.data?.items ?? []);

  return (
    <Screen eyebrow={t('emergency.eyebrow')} title={t('emergency.title')}>
      <Scroll onRefresh={read.reload}>
        <OfflineNotice />
        <Section title={t('emergency.national')}>
          {nationalNumbers(i18n.language).map((entry) => (
            <EmergencyRow key={entry.id} entry={entry} />
          ))}
        </Section>
        {localNumbers.length > 0 && (
          <Section title={t('emergency.local')}>
            {localNumbers.map((entry) => (
              <EmergencyRow key={entry.id} entry={entry} tone="accent" />
            ))}
          </Section>
        )}
      </Scroll>
    </Screen>
  );
}
