import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useUpload } from '../../hooks/useUpload';
import { Field } from '../form/Field';
import { useHoldSubmit } from '../form/Form';
import { PhotoButtons } from '../form/PhotoButtons';
import { Button } from '../ui/Button';
import { Picture } from '../ui/Picture';
import { UploadProgress } from '../ui/UploadProgress';

export function PictureField() {
  const { t } = useTranslation();
  const { photos } = useServices();
  const { upload, progress } = useUpload();
  const { field, fieldState } = useController({ name: 'imageId' });
  const label = t('photos.picture');

  const [send, isSending] = useAction(async (names) => {
    const { id } = await upload('/staff/pictures', { file: await photos.partOf(names[0]) });
    field.onChange(id);
    await photos.remove(names);
  });
  useHoldSubmit(isSending);

  return (
    <Field label={label} isOptional problem={fieldState.error?.message}>
      {field.value ? (
        <>
          <Picture
            path={`/files/${field.value}/thumbnail`}
            isPrivate
            label={label}
            style={{ aspectRatio: 2, borderRadius: 16 }}
          />
          <Button
            variant="danger"
            label={t('files.removePicture')}
            onPress={() => field.onChange(null)}
          />
        </>
      ) : (
        <PhotoButtons limit={1} onPicked={send} />
      )}
      <UploadProgress progress={progress} />
    </Field>
  );
}
