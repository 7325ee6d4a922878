import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from './Bar';
import { Text } from './Text';

/** `progress` runs from 0 to 1, and is null when nothing is being sent. */
export function UploadProgress({ progress }) {
  const { t } = useTranslation();
  if (progress === null) return null;
  const percent = Math.round(progress * 100);
  const label = t('common.sending', { percent });
  return (
    <View accessible role="progressbar" aria-label={label} className="gap-1.5">
      <Text variant="label" tone="accent">
        {label}
      </Text>
      <Bar percent={percent} />
    </View>
  );
}
