import { useTranslation } from 'react-i18next';
import { HomeFooter } from '../../components/home/HomeFooter';
import { HomeHeader } from '../../components/home/HomeHeader';
import { NewsCard } from '../../components/news/NewsCard';
import { NewsRow } from '../../components/news/NewsRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { TabTitle } from '../../components/ui/TabTitle';
import { useContent } from '../../context/ContentContext';
import { useToday } from '../../hooks/useNow';
import { useRead } from '../../hooks/useRead';
import { weekdayAndDate } from '../../utils/dates';

const LARGE_CARD_COUNT = 3;
const OTHER_SUBJECTS = ['alerts', 'events', 'collections', 'town-hall'];

export default function Home() {
  const { t } = useTranslation();
  const { refresh } = useContent();
  const news = useRead('/news');
  const today = useToday();

  return (
    <List
      read={news}
      onRefresh={() => Promise.all([news.reload(), ...OTHER_SUBJECTS.map(refresh)])}
      renderItem={(item, index) =>
        index < LARGE_CARD_COUNT ? <NewsCard item={item} /> : <NewsRow item={item} />
      }
      title={
        <TabTitle eyebrow={weekdayAndDate(today)} {...t('home.tab', { returnObjects: true })} />
      }
      header={<HomeHeader />}
      empty={
        <EmptyState icon="newspaper-outline" title={t('news.empty')} hint={t('news.emptyHint')} />
      }
      footer={<HomeFooter olderCursor={news.data?.nextCursor} />}
    />
  );
}
