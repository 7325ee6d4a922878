import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Input } from './Input';

export function SearchBox({ label, value, onChange, ...props }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="flex-1"
        {...props}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('search.clear')} onPress={() => onChange('')} />
      )}
    </View>
  );
}
