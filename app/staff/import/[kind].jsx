import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ImportReview } from '../../../components/imports/ImportReview';
import { PreviewRow, ProblemRow } from '../../../components/imports/ImportRows';
import { ActionButton } from '../../../components/ui/Button';
import { List } from '../../../components/ui/List';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { UploadProgress } from '../../../components/ui/UploadProgress';
import { useImport } from '../../../hooks/useImport';
import { IMPORT_FIELDS, IMPORT_KINDS } from '../../../rules/imports';
import { underHeadings } from '../../../utils/lists';

/** Problems first. One that stops the whole file is shown above the list instead. */
function rowsOf({ problems, items }) {
  const listed = problems.filter(({ row }) => row !== null || items.length > 0);
  return [
    ...listed.map((problem, index) => ({ id: `problem ${index}`, problem })),
    ...items.map((item, index) => ({ id: `item ${index}`, item })),
  ];
}

export default function Import() {
  const { t } = useTranslation();
  const { kind } = useLocalSearchParams();
  const { file, preview, refusal, progress, ...steps } = useImport(kind);
  if (!IMPORT_KINDS.includes(kind)) return <Redirect href="/staff" />;

  const header = (
    <>
      {file ? (
        <Row icon="document-outline" title={file.name} />
      ) : (
        <Text>{t(`imports.hints.${kind}`)}</Text>
      )}
      {refusal && (
        <Notice
          kind="danger"
          message={t(
            [`imports.errors.${refusal.code}`, `errors.${refusal.code}`, 'errors.generic'],
            { row: refusal.fields?.row },
          )}
        />
      )}
      <ActionButton
        variant={preview ? 'outline' : 'filled'}
        icon="folder-open-outline"
        label={file ? t('imports.pickAnother') : t('imports.pick')}
        action={steps.pickFile}
      />
      {!preview && (
        <ActionButton
          variant="outline"
          icon="share-social-outline"
          label={t('imports.template')}
          action={steps.shareTemplate}
        />
      )}
      {preview && (
        <ImportReview
          kind={kind}
          preview={preview}
          onReadAgain={steps.readAgain}
          onConfirm={steps.confirm}
        />
      )}
      <UploadProgress progress={progress} />
    </>
  );

  return (
    <Screen eyebrow={t(`staff.kinds.${kind}.title`)} title={t('imports.title')}>
      <List
        items={
          preview &&
          underHeadings(rowsOf(preview), (row) =>
            row.problem ? t('imports.toCheck') : t('imports.toPublish'),
          )
        }
        renderItem={({ problem, item }) =>
          problem ? (
            <ProblemRow problem={problem} isCalendar={!IMPORT_FIELDS[kind]} />
          ) : (
            <PreviewRow kind={kind} item={item} />
          )
        }
        header={header}
      />
    </Screen>
  );
}
