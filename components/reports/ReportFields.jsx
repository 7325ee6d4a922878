import { useTranslation } from 'react-i18next';
import { reportSchema } from '../../rules/reports';
import { z } from '../../rules/zod';
import { PlaceField } from '../form/PlaceField';
import { TextField } from '../form/TextField';
import { CategoryField } from './CategoryField';
import { PhotosField } from './PhotosField';

export const reportFormSchema = reportSchema.safeExtend({ photos: z.array(z.looseObject({})) });

export const BLANK_REPORT = {
  category: null,
  description: '',
  photos: [],
  lat: null,
  lng: null,
  addressText: '',
  contactPhone: '',
};

/** A stored report as a form's values. An approximate place was never a pin, so it shows none. */
export function reportValues(report) {
  const { category, description, photos, approximate, lat, lng, addressText, contactPhone } =
    report;
  const pin = approximate ? { lat: null, lng: null } : { lat, lng };
  return { category, description, photos, ...pin, addressText, contactPhone };
}

/** A report that was phoned in has no photos, and the phone in it is not this phone's. */
export function ReportFields({ isPhonedIn }) {
  const { t } = useTranslation();
  return (
    <>
      <CategoryField />
      <TextField
        name="description"
        label={t('fields.description')}
        placeholder={t('reports.descriptionExample')}
        multiline
      />
      {!isPhonedIn && <PhotosField />}
      <PlaceField label={t('place.location')} />
      <TextField
        name="addressText"
        label={t('reports.address')}
        hint={t('reports.addressHint')}
        autoComplete="off"
      />
      <TextField
        name="contactPhone"
        label={t('reports.contactPhone')}
        isOptional
        keyboard="phone"
        autoComplete={isPhonedIn ? 'off' : 'tel'}
      />
    </>
  );
}
