import { useTranslation } from 'react-i18next';
import { Form } from '../../../components/form/Form';
import { RestoredNotice } from '../../../components/form/RestoredNotice';
import { BLANK_REPORT, ReportFields } from '../../../components/reports/ReportFields';
import { Screen } from '../../../components/ui/Screen';
import { Scroll } from '../../../components/ui/Scroll';
import { useContent } from '../../../context/ContentContext';
import { useApi } from '../../../context/SessionContext';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { reportSchema } from '../../../rules/reports';
import { showSuccess } from '../../../utils/toast';

export default function PhonedInReport() {
  const { t } = useTranslation();
  const api = useApi();
  const { refresh } = useContent();
  const { form, draft } = useDraftForm({
    name: '/staff/reports/new',
    schema: reportSchema,
    defaultValues: BLANK_REPORT,
  });
  const close = useLeaveGuard({ form, draft });

  async function save(values) {
    const { number } = await api.post('/staff/reports', { ...values, draftId: draft.id });
    showSuccess(t('triage.logged', { number }));
    close();
    refresh('reports');
  }

  return (
    <Screen eyebrow={t('staff.kinds.reports.title')} title={t('triage.logCall')}>
      <Scroll>
        <RestoredNotice draft={draft} />
        <Form form={form} onSubmit={save} submitLabel={t('common.save')}>
          <ReportFields isPhonedIn />
        </Form>
      </Scroll>
    </Screen>
  );
}
