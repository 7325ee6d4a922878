import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useContentSpacing } from '../../hooks/useContentSpacing';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

// Enough to keep a field's error, and the button under it, above the keyboard.
const ROOM_UNDER_FIELD = 120;

/** A scroll view that keeps the field being typed in clear of the keyboard. */
export function KeyboardScroll(props) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_UNDER_FIELD}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

export function Scroll({ onRefresh, children, ...props }) {
  const spacing = useContentSpacing();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <KeyboardScroll
      style={{ flex: 1 }}
      contentContainerStyle={{ ...spacing, gap: 16 }}
      refreshControl={refreshControl}
      {...props}
    >
      {children}
    </KeyboardScroll>
  );
}
