import { useTranslation } from 'react-i18next';
import { useContent } from '../../context/ContentContext';
import { useApi } from '../../context/SessionContext';
import { useDraftForm } from '../../hooks/useDraftForm';
import { subjectOf } from '../../utils/paths';
import { showSuccess } from '../../utils/toast';
import { Form } from './Form';

/**
 * A form within a screen, which posts to `path` and is then blank again.
 * `confirmFirst(values)` can hold it back by giving false.
 */
export function AddForm({ path, schema, blank, submitLabel, confirmFirst, children }) {
  const { t } = useTranslation();
  const api = useApi();
  const { refresh } = useContent();
  const { form, draft } = useDraftForm({ name: path, schema, defaultValues: blank });

  async function add(values) {
    if (confirmFirst && !(await confirmFirst(values))) return;
    await api.post(path, { ...values, draftId: draft.id });
    await draft.startAgain();
    showSuccess(t('common.saved'));
    await refresh(subjectOf(path));
  }

  return (
    <Form form={form} onSubmit={add} submitLabel={submitLabel}>
      {children}
    </Form>
  );
}
