import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportRow } from '../../../components/reports/ReportRow';
import { StaffScreen } from '../../../components/staff/StaffScreen';
import { InboxFilters } from '../../../components/triage/InboxFilters';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { List } from '../../../components/ui/List';
import { SearchBox } from '../../../components/ui/SearchBox';
import { Wrap } from '../../../components/ui/Wrap';
import { useRead } from '../../../hooks/useRead';
import { withQuery } from '../../../utils/paths';

export default function ReportInbox() {
  const { t } = useTranslation();
  const status = useLocalSearchParams().status === 'new' ? 'new' : 'open';
  const [filters, setFilters] = useState({ status, category: null });
  const [number, setNumber] = useState('');

  return (
    <StaffScreen kind="reports">
      <List
        read={useRead(withQuery('/staff/reports', number ? { number } : filters))}
        renderItem={(report) => <ReportRow report={report} href={`/staff/reports/${report.id}`} />}
        header={
          <>
            <Wrap>
              <Button
                variant="outline"
                className="grow"
                icon="map-outline"
                label={t('triage.map')}
                href={withQuery('/staff/reports/map', filters)}
              />
              <Button
                variant="outline"
                className="grow"
                icon="call-outline"
                label={t('triage.logCall')}
                href="/staff/reports/new"
              />
            </Wrap>
            <SearchBox
              label={t('triage.findNumber')}
              inputMode="numeric"
              maxLength={9}
              value={number}
              onChange={(typed) => setNumber(typed.replace(/\D|^0/g, ''))}
            />
            {!number && <InboxFilters filters={filters} onChange={setFilters} />}
          </>
        }
        empty={
          number ? (
            <EmptyState icon="search-outline" title={t('triage.noSuchNumber')} />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title={t('triage.empty')}
              hint={t('triage.emptyHint')}
            />
          )
        }
      />
    </StaffScreen>
  );
}
