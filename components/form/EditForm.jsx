import { useTranslation } from 'react-i18next';
import { useContent } from '../../context/ContentContext';
import { useApi } from '../../context/SessionContext';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { subjectOf } from '../../utils/paths';
import { showSuccess } from '../../utils/toast';
import { Form } from './Form';
import { RestoredNotice } from './RestoredNotice';

/**
 * A form that saves to `path` and closes its screen. It patches, unless given another `save`,
 * which can give false to stay open, or a `savedMessage` of its own.
 * `renderActions(close)` draws any buttons under it.
 */
export function EditForm({
  path,
  draftName = path,
  schema,
  values,
  save,
  submitLabel,
  progress,
  renderActions,
  children,
}) {
  const { t } = useTranslation();
  const api = useApi();
  const { refresh } = useContent();
  const { form, draft } = useDraftForm({ name: draftName, schema, defaultValues: values });
  const close = useLeaveGuard({ form, draft });

  async function submit(checked) {
    const outcome = await (save ? save(checked, form, draft) : api.patch(path, checked));
    if (outcome === false) return;
    showSuccess(outcome?.savedMessage ?? t('common.saved'));
    close();
    refresh(subjectOf(path));
  }

  return (
    <>
      <RestoredNotice draft={draft} />
      <Form
        form={form}
        onSubmit={submit}
        progress={progress}
        submitLabel={submitLabel ?? t('common.save')}
      >
        {children}
      </Form>
      {renderActions?.(close)}
    </>
  );
}
