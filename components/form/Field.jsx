import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { dotted } from '../../utils/dotted';
import { problemMessage } from '../../utils/messages';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function Problem({ label, problem }) {
  const message = problem && problemMessage(problem);
  useAnnouncement(message && `${label}. ${message}`);
  if (!message) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" tone="danger" size={20} />
      <Text role="alert" variant="strong" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** A control with its label above it, and its hint and problem under it. */
export function Field({ label, isOptional, hint, problem, children }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Text variant="eyebrow" tone="muted">
        {dotted(label, isOptional && t('forms.optional'))}
      </Text>
      {children}
      <Problem label={label} problem={problem} />
      {hint && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
