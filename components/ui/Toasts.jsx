import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { hideToast } from '../../utils/toast';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

// Under the header, so that Back and SOS stay within reach.
const HEADER_HEIGHT = 72;

// The toast would take a tap that trembles by two points for a swipe.
const KEEPS_TOUCH = { cancelable: false };

const LOOKS = {
  success: { box: 'bg-ink', tone: 'background', icon: 'checkmark-circle' },
  info: { box: 'bg-ink', tone: 'background', icon: 'information-circle' },
  error: { box: 'bg-alert', tone: 'white', icon: 'alert-circle' },
};

function Message({ type, message, onRetry }) {
  const { t } = useTranslation();
  const { box, tone, icon } = LOOKS[type];

  function retry() {
    hideToast();
    onRetry();
  }

  return (
    <View className={`w-11/12 gap-2 rounded-2xl p-2 ${box}`}>
      <View className="flex-row items-center gap-3 pl-2">
        <Icon name={icon} tone={tone} size={26} />
        <Text role="alert" variant="strong" tone={tone} className="flex-1">
          {message}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={hideToast} {...KEEPS_TOUCH} />
      </View>
      {onRetry && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('common.retry')}
          onPress={retry}
          {...KEEPS_TOUCH}
        />
      )}
    </View>
  );
}

// A hidden toast stays mounted, where a screen reader would still find it.
const render = ({ type, text1, props, isVisible }) =>
  isVisible && <Message type={type} message={text1} onRetry={props.onRetry} />;

const CONFIG = { success: render, info: render, error: render };

export function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={CONFIG} topOffset={top + HEADER_HEIGHT} />;
}
