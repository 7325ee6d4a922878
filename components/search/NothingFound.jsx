import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { EmptyState } from '../ui/EmptyState';

export function NothingFound({ children }) {
  const { t } = useTranslation();
  useAnnouncement(t('search.nothing'));
  return (
    <EmptyState icon="search-outline" title={t('search.nothing')} hint={t('search.nothingHint')}>
      {children}
    </EmptyState>
  );
}
