import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../../components/directory/EntryRow';
import { NothingFound } from '../../../components/search/NothingFound';
import { ContentList } from '../../../components/staff/ContentList';
import { SearchBox } from '../../../components/ui/SearchBox';
import { useRead } from '../../../hooks/useRead';
import { useSearch } from '../../../hooks/useSearch';

export default function StaffDirectory() {
  const { t } = useTranslation();
  const { results, box } = useSearch(useRead('/staff/directory').data?.items);
  return (
    <ContentList
      kind="directory"
      items={results}
      renderItem={(entry, href) => <EntryRow entry={entry} href={href} />}
      empty={results && <NothingFound />}
      header={<SearchBox label={t('directory.search')} {...box} />}
    />
  );
}
