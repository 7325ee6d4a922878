import { useTranslation } from 'react-i18next';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { ActionButton } from '../ui/Button';
import { PermissionNotice } from '../ui/PermissionNotice';
import { Wrap } from '../ui/Wrap';
import { useHoldSubmit } from './Form';

export function PhotoButtons({ limit, onPicked }) {
  const { t } = useTranslation();
  const { take, pick, denied, isPicking } = usePhotoPicker(onPicked);
  // An old phone is still shrinking the photos for seconds after the form is back on screen.
  useHoldSubmit(isPicking);
  return (
    <>
      <Wrap>
        <ActionButton
          variant="outline"
          className="grow"
          icon="camera-outline"
          label={t('photos.camera')}
          action={take}
        />
        <ActionButton
          variant="outline"
          className="grow"
          icon="images-outline"
          label={t('photos.gallery')}
          action={() => pick(limit)}
        />
      </Wrap>
      {denied && <PermissionNotice message={t(`photos.denied.${denied}`)} />}
    </>
  );
}
