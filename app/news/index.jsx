import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NewsRow } from '../../components/news/NewsRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { useRead } from '../../hooks/useRead';
import { village } from '../../rules/village';
import { withQuery } from '../../utils/paths';

/** The news that comes after what Home shows. */
export default function OlderNews() {
  const { t } = useTranslation();
  const { cursor } = useLocalSearchParams();
  return (
    <Screen eyebrow={village.name} title={t('news.older')}>
      <List
        read={useRead(withQuery('/news', { cursor }))}
        renderItem={(item) => <NewsRow item={item} />}
        empty={<EmptyState icon="newspaper-outline" title={t('news.empty')} />}
      />
    </Screen>
  );
}
