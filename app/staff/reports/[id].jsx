import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ReportCard } from '../../../components/reports/ReportCard';
import { ReportHistory } from '../../../components/reports/ReportHistory';
import { ReportScreen } from '../../../components/reports/ReportScreen';
import { AnswerForm } from '../../../components/triage/AnswerForm';
import { AuthorRow } from '../../../components/triage/AuthorRow';
import { Duplicates } from '../../../components/triage/Duplicates';
import { InternalNotes } from '../../../components/triage/InternalNotes';
import { ActionButton } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { SmallMap } from '../../../components/ui/SmallMap';
import { useServices } from '../../../context/ServicesContext';
import { useRead } from '../../../hooks/useRead';
import { workOrder } from '../../../utils/workOrder';

export default function TriageReport() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { sharing } = useServices();
  return (
    <ReportScreen key={id} read={useRead(`/staff/reports/${id}`)}>
      {(report) => (
        <>
          <ReportCard report={report} />
          {report.approximate ? (
            <Notice icon="location-outline" message={t('triage.addressOnly')} />
          ) : (
            <SmallMap place={report} label={t('place.mapWithPin')} />
          )}
          <AuthorRow item={report} />
          <ActionButton
            variant="outline"
            icon="share-social-outline"
            label={t('triage.share')}
            action={() => sharing.shareText(workOrder(report))}
          />
          <Duplicates duplicates={report.duplicates} />
          <ReportHistory report={report} />
          <AnswerForm report={report} />
          <InternalNotes report={report} />
        </>
      )}
    </ReportScreen>
  );
}
