import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/directory/EntryRow';
import { EmergencyRow } from '../../components/emergency/EmergencyRow';
import { EventRow } from '../../components/events/EventRow';
import { PageRow } from '../../components/info/PageRow';
import { NewsRow } from '../../components/news/NewsRow';
import { NothingFound } from '../../components/search/NothingFound';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { SearchBox } from '../../components/ui/SearchBox';
import { useEverything } from '../../hooks/useEverything';
import { useSearch } from '../../hooks/useSearch';
import { village } from '../../rules/village';
import { underHeadings } from '../../utils/lists';

const ROWS = {
  emergency: (entry) => <EmergencyRow entry={entry} />,
  screens: ({ id, title, category }) => <Row href={id} title={title} detail={category} />,
  info: (page) => <PageRow page={page} />,
  events: (event) => <EventRow event={event} />,
  news: (item) => <NewsRow item={item} />,
  directory: (entry) => <EntryRow entry={entry} />,
};

export default function Search() {
  const { t } = useTranslation();
  const { items, missing } = useEverything();
  // While a list is missing, finding nothing proves nothing: it is neither said nor logged.
  const { results, box } = useSearch(items, missing ? null : 'all');
  const groupNames = t('search.groups', { returnObjects: true });

  return (
    <Screen eyebrow={village.name} title={t('search.title')}>
      <List
        read={missing}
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
      />
    </Screen>
  );
}
