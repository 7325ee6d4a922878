import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DatePicker } from '../../phone/DatePicker';
import { androidTest, iosTest } from './support/platforms';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const chosen = new Date('2027-01-09T08:00:00Z');
const props = {
  mode: 'date',
  value: new Date('2027-01-07T08:00:00Z'),
  label: 'Start',
  onChange: jest.fn(),
  onClose: jest.fn(),
};
const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  render(<DatePicker {...props} />);
});

iosTest('a labelled calendar shows in the form', () => {
  expect(DateTimePicker.mock.lastCall[0]).toMatchObject({
    display: 'inline',
    value: props.value,
    accessibilityLabel: 'Start',
  });
});

iosTest('a chosen day is passed on', () => {
  DateTimePicker.mock.lastCall[0].onValueChange({}, chosen);
  expect(props.onChange).toHaveBeenCalledWith(chosen);
});

androidTest('the dialog opens on the current value', () => {
  expect(dialog()).toMatchObject({ mode: 'date', value: props.value });
});

androidTest('a chosen day is passed on and closes the picker', () => {
  dialog().onValueChange({}, chosen);
  expect(props.onChange).toHaveBeenCalledWith(chosen);
  expect(props.onClose).toHaveBeenCalled();
});

androidTest('cancelling closes without a change', () => {
  dialog().onDismiss();
  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onClose).toHaveBeenCalled();
});

androidTest('drawing the form again does not reset the dialog', () => {
  screen.rerender(<DatePicker {...props} value={new Date(props.value)} onChange={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

androidTest('leaving the screen closes the dialog', () => {
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
