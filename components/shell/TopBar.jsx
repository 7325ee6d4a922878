import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { village } from '../../rules/village';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function TopBar() {
  const { t } = useTranslation();
  const isTextLarge = useLargeText();
  return (
    <View className="flex-row items-center gap-2 border-b border-border py-2 pl-5 pr-4">
      {!isTextLarge && <Icon name="business" tone="accent" />}
      <Text variant={isTextLarge ? 'tag' : 'strong'} className="flex-1">
        {village.name}
      </Text>
      <IconButton icon="search-outline" label={t('search.title')} href="/screens/search" />
      <Touchable
        href="/screens/emergency"
        aria-label={t('emergency.button')}
        className="flex-row items-center gap-1.5 rounded-2xl border-2 border-border bg-card px-3"
      >
        <Icon name="call" tone="danger" size={18} />
        <Text variant="label" tone="danger">
          {t('emergency.sos')}
        </Text>
      </Touchable>
    </View>
  );
}
