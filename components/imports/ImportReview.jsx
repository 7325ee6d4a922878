import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Form } from '../form/Form';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ImportChoices } from './ImportChoices';
import { useProblemMessage } from './ImportRows';

const NO_CHOICES = { school: '', type: null, category: '', area: '' };

function Summary({ preview: { items, problems, skipped } }) {
  const { t } = useTranslation();
  const added = items.filter(({ action }) => action === 'add').length;
  const problemCount = problems.filter(({ row }) => row !== null).length;
  const leftOut = Object.entries(skipped).filter(([, total]) => total > 0);
  if (items.length + problemCount + leftOut.length === 0) return null;
  return (
    <Card>
      <Text variant="heading">
        {t('imports.summary', { added, updated: items.length - added })}
      </Text>
      {problemCount > 0 && (
        <Text variant="strong" tone="warning">
          {t('imports.problemCount', { count: problemCount })}
        </Text>
      )}
      {leftOut.map(([reason, total]) => (
        <Text key={reason} tone="muted">
          {t(`imports.skipped.${reason}`, { total })}
        </Text>
      ))}
    </Card>
  );
}

/** A changed choice must be previewed before it can be published, so what is seen is what is stored. */
export function ImportReview({ kind, preview, onReadAgain, onConfirm }) {
  const { t } = useTranslation();
  const problemMessage = useProblemMessage();
  const form = useForm({ defaultValues: { ...NO_CHOICES, columns: preview.columns } });
  const { isDirty } = useFormState({ control: form.control });
  const hasItems = preview.items.length > 0;
  const blocking = hasItems ? [] : preview.problems.filter(({ row }) => row === null);

  async function readAgain(choices) {
    const { columns } = await onReadAgain(choices);
    form.reset({ ...choices, columns });
  }

  const nextStep =
    hasItems && !isDirty
      ? { onSubmit: onConfirm, submitIcon: 'checkmark', submitLabel: t('imports.publish') }
      : { onSubmit: readAgain, submitIcon: 'refresh', submitLabel: t('imports.readAgain') };

  return (
    <Form form={form} {...nextStep}>
      {blocking.map((problem, index) => (
        <Notice key={index} kind="warning" message={problemMessage(problem)} />
      ))}
      <ImportChoices kind={kind} preview={preview} />
      {!isDirty && <Summary preview={preview} />}
    </Form>
  );
}
