import { useTranslation } from 'react-i18next';
import { useRead } from '../../hooks/useRead';
import { isBlankCard } from '../../rules/townHall';
import { Section } from '../ui/Section';
import { ContactRows } from './ContactRows';

export function TownHallCard() {
  const { t } = useTranslation();
  const card = useRead('/town-hall').data;
  if (!card || isBlankCard(card)) return null;
  return (
    <Section title={t('townHall.yours')}>
      <ContactRows {...card} />
    </Section>
  );
}
