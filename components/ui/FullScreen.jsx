import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from './Backdrop';
import { ScreenHeader } from './Screen';

/** Gives a map or a photo the whole screen, over a form that stays as it is. */
export function FullScreen({ eyebrow, title, onClose, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Backdrop>
        <ScreenHeader eyebrow={eyebrow} title={title} onBack={onClose} />
        <View className="flex-1 gap-3 px-5 pt-2" style={{ paddingBottom: bottom + 20 }}>
          {children}
        </View>
      </Backdrop>
    </Modal>
  );
}
