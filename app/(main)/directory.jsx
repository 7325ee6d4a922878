import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/directory/EntryRow';
import { NothingFound } from '../../components/search/NothingFound';
import { Button } from '../../components/ui/Button';
import { Chips } from '../../components/ui/Chips';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { SearchBox } from '../../components/ui/SearchBox';
import { TabTitle } from '../../components/ui/TabTitle';
import { useRead } from '../../hooks/useRead';
import { useSearch } from '../../hooks/useSearch';
import { DIRECTORY_TYPES } from '../../rules/directory';
import { translatedOptions, withAll } from '../../utils/options';

export default function Directory() {
  const { t } = useTranslation();
  const read = useRead('/directory');
  const [type, setType] = useState(null);
  const entries = read.data?.items.filter((entry) => !type || entry.type === type);
  const { results, box } = useSearch(entries, type ?? 'directory');

  return (
    <List
      read={read}
      items={results ?? entries}
      renderItem={(entry) => <EntryRow entry={entry} />}
      title={<TabTitle {...t('directory.tab', { returnObjects: true })} />}
      header={
        <>
          <SearchBox label={t('directory.search')} {...box} />
          <Chips
            label={t('fields.type')}
            options={withAll(translatedOptions(DIRECTORY_TYPES, 'directory.segments'))}
            value={type}
            onChange={setType}
          />
        </>
      }
      empty={
        results ? (
          <NothingFound>
            {type && <Button label={t('directory.searchAll')} onPress={() => setType(null)} />}
          </NothingFound>
        ) : (
          <EmptyState
            icon="storefront-outline"
            title={t('directory.empty')}
            hint={t('directory.emptyHint')}
          />
        )
      }
    />
  );
}
