import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthorActions } from '../../../components/reports/AuthorActions';
import { ReportCard } from '../../../components/reports/ReportCard';
import { ReportHistory } from '../../../components/reports/ReportHistory';
import { ReportScreen } from '../../../components/reports/ReportScreen';
import { SmallMap } from '../../../components/ui/SmallMap';
import { useMine } from '../../../hooks/useMine';
import { useNewReplies } from '../../../hooks/useNewReplies';

export default function MyReport() {
  const { t } = useTranslation();
  const read = useMine('reports');
  const { markSeen } = useNewReplies();

  useEffect(() => {
    if (read.data) markSeen(read.data);
  }, [read.data, markSeen]);

  return (
    <ReportScreen read={read}>
      {(report) => (
        <>
          <ReportCard report={report} />
          <ReportHistory report={report} />
          {!report.approximate && <SmallMap place={report} label={t('place.mapWithPin')} />}
          <AuthorActions report={report} />
        </>
      )}
    </ReportScreen>
  );
}
