import { useTranslation } from 'react-i18next';
import { NewReportForm } from '../../../components/reports/NewReportForm';
import { reportFormSchema, reportValues } from '../../../components/reports/ReportFields';
import { ReportScreen } from '../../../components/reports/ReportScreen';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useMine } from '../../../hooks/useMine';

function FilledInForm({ report }) {
  const { t } = useTranslation();
  const withNumber = `${t('reports.stillBrokenSince', { number: report.number })}\n${report.description}`;
  const fits = reportFormSchema.shape.description.safeParse(withNumber).success;
  const description = fits ? withNumber : report.description;
  const { form, draft } = useDraftForm({
    name: `reports/${report.id}/again`,
    schema: reportFormSchema,
    defaultValues: { ...reportValues(report), description, photos: [] },
  });
  const finish = useLeaveGuard({ form, draft });
  return (
    <NewReportForm form={form} draft={draft} onHandedOver={() => finish('/screens/my-reports')} />
  );
}

export default function ReportAgain() {
  const { t } = useTranslation();
  return (
    <ReportScreen read={useMine('reports')} title={t('reports.again')}>
      {(report) => <FilledInForm report={report} />}
    </ReportScreen>
  );
}
