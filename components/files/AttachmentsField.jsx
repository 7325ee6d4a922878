import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useUpload } from '../../hooks/useUpload';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS } from '../../rules/publishing';
import { pdfDetail } from '../../utils/fileSize';
import { showError } from '../../utils/toast';
import { Field } from '../form/Field';
import { useHoldSubmit } from '../form/Form';
import { ActionButton } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { UploadProgress } from '../ui/UploadProgress';

/** Fills `attachmentIds`, which is saved, and `attachments`, which has their names to show. */
export function AttachmentsField() {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { upload, progress } = useUpload();
  const { field: ids, fieldState } = useController({ name: 'attachmentIds' });
  const { field: attachments } = useController({ name: 'attachments' });

  function change(next) {
    attachments.onChange(next);
    ids.onChange(next.map(({ id }) => id));
  }

  const [send, isSending] = useAction(async ({ name, part }) => {
    change([...attachments.value, await upload('/staff/attachments', { name, file: part })]);
  });
  useHoldSubmit(isSending);

  async function add() {
    const file = await documents.pick('pdf');
    if (!file) return;
    if (file.size > MAX_ATTACHMENT_BYTES)
      showError(t('files.tooLarge', { limit: MAX_ATTACHMENT_BYTES / 2 ** 20 }));
    else await send(file);
  }

  return (
    <Field label={t('files.attachments')} isOptional problem={fieldState.error?.message}>
      {attachments.value.map(({ id, name, size }) => (
        <Row
          key={id}
          title={name}
          detail={pdfDetail(size)}
          trailing={
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={t('forms.remove', { label: name })}
              disabled={isSending}
              onPress={() => change(attachments.value.filter((other) => other.id !== id))}
            />
          }
        />
      ))}
      <UploadProgress progress={progress} />
      {ids.value.length < MAX_ATTACHMENTS && (
        <ActionButton
          variant="outline"
          icon="document-attach-outline"
          label={t('files.addPdf')}
          action={add}
        />
      )}
    </Field>
  );
}
