import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function Skeleton() {
  const { t } = useTranslation();
  const isStill = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={isStill ? undefined : PULSE}
    >
      {[1, 2, 3].map((line) => (
        <View
          key={line}
          className="mb-2.5 flex-row items-center gap-3 rounded-2xl border-2 border-border bg-card p-4"
        >
          <View className="h-12 w-12 rounded-xl bg-border" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-3/4 rounded-full bg-border" />
            <View className="h-3 w-1/2 rounded-full bg-border" />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}
