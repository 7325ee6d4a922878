import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '../form/DateField';
import { Chip } from '../ui/Chips';
import { Wrap } from '../ui/Wrap';

const USUAL_HOURS = [3, 12, 24, 48];
const inHours = (hours) => new Date(Date.now() + hours * 60 * 60 * 1000).toISOString();

export function ExpiryField() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  return (
    <View className="gap-2">
      <DateField name="expiresAt" label={t('alerts.expiresAt')} withTime />
      <Wrap>
        {USUAL_HOURS.map((hours) => (
          <Chip
            key={hours}
            label={t('alerts.inHours', { hours })}
            onPress={() =>
              setValue('expiresAt', inHours(hours), { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </Wrap>
    </View>
  );
}
