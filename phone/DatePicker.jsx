import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

function InlinePicker({ mode, value, label, onChange }) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      accessibilityLabel={label}
      style={styles.inline}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

// The library's own component resets its dialog whenever a handler changes, which would undo a
// half-made choice each time the form behind it is drawn.
function DialogPicker({ mode, value, onChange, onClose }) {
  const close = useEffectEvent(() => onClose());
  const choose = useEffectEvent((date) => {
    onChange(date);
    onClose();
  });
  const currentValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: currentValue(),
      onValueChange: (_event, date) => choose(date),
      onDismiss: () => close(),
      onError: () => close(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

export const DatePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;

const styles = StyleSheet.create({ inline: { alignSelf: 'center' } });
