import { Image } from 'expo-image';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { MAX_PHOTOS } from '../../rules/reports';
import { dotted } from '../../utils/dotted';
import { Field } from '../form/Field';
import { PhotoButtons } from '../form/PhotoButtons';
import { IconButton } from '../ui/IconButton';
import { Picture } from '../ui/Picture';

const THUMBNAIL = { aspectRatio: 0.85, borderRadius: 16 };

export function PhotosField() {
  const { t } = useTranslation();
  const { photos } = useServices();
  const { getValues } = useFormContext();
  const { value: chosen, onChange } = useController({ name: 'photos' }).field;

  const add = (names) =>
    onChange([...getValues('photos'), ...names.map((name) => ({ name }))].slice(0, MAX_PHOTOS));

  return (
    <Field
      label={dotted(
        t('photos.title'),
        t('common.outOf', { part: chosen.length, total: MAX_PHOTOS }),
      )}
    >
      {chosen.length > 0 && (
        <View className="flex-row gap-2">
          {chosen.map((photo, index) => {
            const label = t('photos.numbered', { number: index + 1 });
            return (
              <View key={photo.name ?? photo.id} className="w-[31%]">
                {photo.name ? (
                  <Image
                    source={{ uri: photos.uriOf(photo.name) }}
                    cachePolicy="none"
                    accessible
                    accessibilityLabel={label}
                    style={THUMBNAIL}
                  />
                ) : (
                  <Picture path={photo.thumbnailUrl} isPrivate label={label} style={THUMBNAIL} />
                )}
                <View className="absolute right-1 top-1">
                  <IconButton
                    icon="close"
                    label={t('forms.remove', { label })}
                    onPress={() => onChange(chosen.filter((other) => other !== photo))}
                  />
                </View>
              </View>
            );
          })}
        </View>
      )}
      {chosen.length < MAX_PHOTOS && (
        <PhotoButtons limit={MAX_PHOTOS - chosen.length} onPicked={add} />
      )}
    </Field>
  );
}
