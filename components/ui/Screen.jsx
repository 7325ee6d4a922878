import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { Loaded } from './Loaded';
import { Scroll } from './Scroll';
import { Text } from './Text';

export function ScreenHeader({ eyebrow, title, onBack }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-4 px-5 pb-2 pt-3">
      <IconButton icon="chevron-back" tone="accent" label={t('common.back')} onPress={onBack} />
      <View className="flex-1 gap-0.5">
        <Text variant="eyebrow" tone="accent">
          {eyebrow}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
    </View>
  );
}

/** A screen that slides in over the tabs. Its child is a `Scroll` or a `List`. */
export function Screen({ eyebrow, title, children }) {
  const goBack = useGoBack();
  return (
    <Backdrop>
      <ScreenHeader eyebrow={eyebrow} title={title} onBack={goBack} />
      {children}
    </Backdrop>
  );
}

/** A screen about the one thing that `read` gives, which `children(data)` draws. */
export function DetailScreen({ eyebrow, title, read, children }) {
  return (
    <Screen eyebrow={eyebrow} title={title}>
      <Scroll onRefresh={read.reload}>
        <Loaded read={read}>{children}</Loaded>
      </Scroll>
    </Screen>
  );
}
