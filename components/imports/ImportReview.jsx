import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ImportChoices } from './ImportChoices';
import { useProblemMessage } from './ImportRows';

function Summary({ preview: { items, problems, skipped } }) {
  const { t } = useTranslation();
  const added = items.filter(({ action }) => action === 'add').length;
  const problemCount = problems.filter(({ row }) => row !== null).length;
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
      {Object.entries(skipped)
        .filter(([, total]) => total > 0)
        .map(([reason, total]) => (
          <Text key={reason} tone="muted">
            {t(`imports.skipped.${reason}`, { total })}
          </Text>
        ))}
    </Card>
  );
}

/** A changed choice must be previewed before it can be published, so what is seen is what is stored. */
export function ImportReview({ kind, preview, choices, onReadAgain, onConfirm }) {
  const { t } = useTranslation();
  const problemMessage = useProblemMessage();
  const form = useForm({
    values: {
      school: '',
      type: null,
      category: '',
      area: '',
      ...choices,
      columns: preview.columns,
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  const blocking =
    preview.items.length === 0 ? preview.problems.filter(({ row }) => row === null) : [];

  return (
    <FormProvider {...form}>
      {blocking.map((problem, index) => (
        <Notice key={index} kind="warning" message={problemMessage(problem)} />
      ))}
      <ImportChoices kind={kind} preview={preview} />
      {isDirty && (
        <ActionButton
          icon="refresh"
          label={t('imports.readAgain')}
          action={() => onReadAgain(form.getValues())}
        />
      )}
      {!isDirty && <Summary preview={preview} />}
      {!isDirty && preview.items.length > 0 && (
        <ActionButton icon="checkmark" label={t('imports.publish')} action={onConfirm} />
      )}
    </FormProvider>
  );
}
