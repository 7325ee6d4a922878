import { useTranslation } from 'react-i18next';
import { ContactRows } from '../../components/contact/ContactRows';
import { EmptyState } from '../../components/ui/EmptyState';
import { DetailScreen } from '../../components/ui/Screen';
import { useRead } from '../../hooks/useRead';
import { isBlankCard } from '../../rules/townHall';
import { village } from '../../rules/village';

export default function TownHall() {
  const { t } = useTranslation();
  return (
    <DetailScreen eyebrow={village.name} title={t('townHall.yours')} read={useRead('/town-hall')}>
      {(card) =>
        isBlankCard(card) ? (
          <EmptyState icon="business-outline" title={t('staff.empty')} />
        ) : (
          <ContactRows {...card} />
        )
      }
    </DetailScreen>
  );
}
