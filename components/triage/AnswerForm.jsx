import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/DialogContext';
import { isFinal, nextStatuses, reportUpdateSchema } from '../../rules/reports';
import { translatedOptions } from '../../utils/options';
import { AddForm } from '../form/AddForm';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';
import { SavedReplyPicker } from './SavedReplyPicker';

const BLANK = { status: null, message: '' };

function NextStatusField({ report }) {
  const { t } = useTranslation();
  const chosen = useWatch({ name: 'status' });
  // A status chosen just before the report became final must still be there to undo.
  if (isFinal(report.status) && !chosen) return null;
  const next = translatedOptions(nextStatuses(report.status), 'reports.statuses');
  return (
    <ChoiceField
      name="status"
      label={t('triage.newStatus')}
      options={[{ value: null, label: t('triage.noChange') }, ...next]}
    />
  );
}

export function AnswerForm({ report }) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  function confirmIfFinal({ status }) {
    if (!status || !isFinal(status)) return true;
    return confirm(
      t('triage.finalQuestion', { returnObjects: true, status: t(`reports.statuses.${status}`) }),
    );
  }

  return (
    <AddForm
      path={`/staff/reports/${report.id}/updates`}
      schema={reportUpdateSchema}
      blank={BLANK}
      confirmFirst={confirmIfFinal}
      submitLabel={t('triage.answer')}
    >
      <NextStatusField report={report} />
      <TextField name="message" label={t('triage.reply')} hint={t('triage.replyHint')} multiline />
      <SavedReplyPicker name="message" />
    </AddForm>
  );
}
