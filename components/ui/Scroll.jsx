import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useContentSpacing } from './contentSpacing';
import { usePullToRefresh } from './pullToRefresh';

// Enough to keep a field's error, and the button under it, above the keyboard.
const ROOM_UNDER_FIELD = 120;

export function Scroll({ onRefresh, children, ...props }) {
  const spacing = useContentSpacing();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <KeyboardAwareScrollView
      style={{ flex: 1 }}
      contentContainerStyle={{ ...spacing, gap: 16 }}
      bottomOffset={ROOM_UNDER_FIELD}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...props}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
