import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/directory/EntryRow';
import { EventRow } from '../../components/events/EventRow';
import { PageRow } from '../../components/info/PageRow';
import { NewsRow } from '../../components/news/NewsRow';
import { NothingFound } from '../../components/search/NothingFound';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { SearchBox } from '../../components/ui/SearchBox';
import { useRead } from '../../hooks/useRead';
import { useSearch } from '../../hooks/useSearch';
import { village } from '../../rules/village';
import { underHeadings } from '../../utils/lists';

const ROWS = {
  info: (page) => <PageRow page={page} />,
  events: (event) => <EventRow event={event} />,
  news: (item) => <NewsRow item={item} />,
  directory: (entry) => <EntryRow entry={entry} />,
};

const itemsOf = (lists) =>
  Object.entries(lists).flatMap(
    ([group, list]) => list?.items.map((item) => ({ ...item, group })) ?? [],
  );

export default function Search() {
  const { t } = useTranslation();
  const news = useRead('/news');
  const info = useRead('/info');
  const events = useRead('/events');
  const directory = useRead('/directory');
  const items = itemsOf({
    info: info.data,
    events: events.data,
    news: news.data,
    directory: directory.data,
  });
  // While a list is missing, finding nothing proves nothing: it is neither said nor logged.
  const missing = [news, info, events, directory].find((read) => !read.data);
  const { results, box } = useSearch(items, missing ? null : 'all');
  const groupNames = t('search.groups', { returnObjects: true });

  return (
    <Screen eyebrow={village.name} title={t('search.title')}>
      <List
        read={missing ?? news}
        items={underHeadings(results ?? [], ({ group }) => groupNames[group])}
        renderItem={(item) => ROWS[item.group](item)}
        header={<SearchBox label={t('search.label')} autoFocus {...box} />}
        empty={
          results ? (
            <NothingFound />
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('search.prompt')}
              hint={t('search.promptHint')}
            />
          )
        }
        footer={false}
      />
    </Screen>
  );
}
