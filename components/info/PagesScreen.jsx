import { useTranslation } from 'react-i18next';
import { useRead } from '../../hooks/useRead';
import { useSearch } from '../../hooks/useSearch';
import { underHeadings } from '../../utils/lists';
import { NothingFound } from '../search/NothingFound';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { Screen } from '../ui/Screen';
import { SearchBox } from '../ui/SearchBox';
import { PAGE_LOOKS, PageRow } from './PageRow';

export function PagesScreen({ kind, searchSection }) {
  const { t } = useTranslation();
  const read = useRead('/info');
  const pages = read.data?.items.filter((page) => page.kind === kind);
  const { results, box } = useSearch(pages, searchSection);

  return (
    <Screen eyebrow={t('more.dailyLife')} title={t(`info.${kind}.title`)}>
      <List
        read={read}
        items={underHeadings(results ?? pages ?? [], (page) => page.theme)}
        renderItem={(page) => <PageRow page={page} />}
        header={<SearchBox label={t(`info.${kind}.search`)} {...box} />}
        empty={
          results ? (
            <NothingFound />
          ) : (
            <EmptyState
              icon={PAGE_LOOKS[kind].icon}
              title={t(`info.${kind}.empty`)}
              hint={t('info.emptyHint')}
            />
          )
        }
      />
    </Screen>
  );
}
