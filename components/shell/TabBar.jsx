import { BottomTabBarHeightCallbackContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const TAB_ICONS = {
  index: 'home',
  agenda: 'calendar',
  report: 'megaphone',
  directory: 'storefront',
  more: 'grid',
};

function Tab({ name, isActive, onPress }) {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const tone = isActive ? 'white' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      isChosen={isActive}
      // Five labels cannot double in size side by side, so a long press shows one large.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className={`shrink grow items-center justify-center rounded-full px-1 py-1.5 ${isActive ? 'bg-primary' : 'bg-card'}`}
    >
      <Icon name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} tone={tone} />
      <Text
        variant="tag"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function open(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
      className="absolute inset-x-0 bottom-0 px-3"
      style={{
        paddingBottom: insets.bottom + 8,
        marginLeft: insets.left,
        marginRight: insets.right,
      }}
    >
      <View
        role="tablist"
        className="flex-row rounded-full border border-border bg-card p-1.5"
        style={{ boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)' }}
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name}
            isActive={index === state.index}
            onPress={() => open(route)}
          />
        ))}
      </View>
    </View>
  );
}
