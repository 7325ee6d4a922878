import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useGps } from '../../hooks/useGps';
import { ActionButton, Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PermissionNotice } from '../ui/PermissionNotice';
import { SmallMap } from '../ui/SmallMap';
import { Wrap } from '../ui/Wrap';
import { Field } from './Field';
import { PinPicker } from './PinPicker';

/** Fills a form's `lat` and `lng`, from the GPS or from a pin. */
export function PlaceField({ label, isOptional }) {
  const { t } = useTranslation();
  const { field: lat, fieldState } = useController({ name: 'lat' });
  const { field: lng } = useController({ name: 'lng' });
  const [isPicking, setPicking] = useState(false);
  const place = lat.value === null ? null : { lat: lat.value, lng: lng.value };

  function setPlace(next) {
    lng.onChange(next?.lng ?? null);
    lat.onChange(next?.lat ?? null);
  }
  const gps = useGps(setPlace);

  function placeByHand(next) {
    gps.ignoreLateFix();
    setPlace(next);
    setPicking(false);
  }

  return (
    <Field label={label} isOptional={isOptional} problem={fieldState.error?.message}>
      {/* A shortcut for the thumb. Screen readers have the button under it. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => setPicking(true)}>
        <SmallMap place={place} label={place ? t('place.mapWithPin') : t('place.villageMap')} />
      </Pressable>
      <Wrap>
        <ActionButton
          variant="outline"
          className="grow"
          icon="locate-outline"
          label={t('place.useGps')}
          action={gps.locate}
        />
        <Button
          variant="outline"
          className="grow"
          icon="location-outline"
          label={place ? t('place.movePin') : t('place.placePin')}
          onPress={() => setPicking(true)}
        />
      </Wrap>
      {place && (
        <Button variant="quiet" label={t('place.removePin')} onPress={() => placeByHand(null)} />
      )}
      {gps.problem === 'denied' && <PermissionNotice message={t('place.gps.denied')} />}
      {gps.problem && gps.problem !== 'denied' && (
        <Notice kind="warning" message={t(`place.gps.${gps.problem}`)} />
      )}
      {isPicking && (
        <PinPicker
          place={fieldState.error ? null : place}
          onPick={placeByHand}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
