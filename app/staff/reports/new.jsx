import { useTranslation } from 'react-i18next';
import { EditForm } from '../../../components/form/EditForm';
import { BLANK_REPORT, ReportFields } from '../../../components/reports/ReportFields';
import { Screen } from '../../../components/ui/Screen';
import { Scroll } from '../../../components/ui/Scroll';
import { useApi } from '../../../context/SessionContext';
import { reportSchema } from '../../../rules/reports';

export default function PhonedInReport() {
  const { t } = useTranslation();
  const api = useApi();

  async function save(values, form, draft) {
    const { number } = await api.post('/staff/reports', { ...values, draftId: draft.id });
    return { savedMessage: t('triage.logged', { number }) };
  }

  return (
    <Screen eyebrow={t('staff.kinds.reports.title')} title={t('triage.logCall')}>
      <Scroll>
        <EditForm path="/staff/reports/new" schema={reportSchema} values={BLANK_REPORT} save={save}>
          <ReportFields isPhonedIn />
        </EditForm>
      </Scroll>
    </Screen>
  );
}
