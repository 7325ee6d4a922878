import { useTranslation } from 'react-i18next';
import { useRead } from '../../hooks/useRead';
import { Section } from '../ui/Section';
import { ContactRows } from './ContactRows';

export function TownHallCard() {
  const { t } = useTranslation();
  const { phone, email, address, hours } = useRead('/town-hall').data ?? {};
  if (!phone && !email && !address && !hours) return null;
  return (
    <Section title={t('townHall.yours')}>
      <ContactRows phone={phone} email={email} address={address} hours={hours} />
    </Section>
  );
}
