// What a person does. Controls are found as a screen reader finds them: by role and label.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

export const choose = (name) => tap(name, Platform.OS === 'ios' ? 'button' : 'radio');

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(name, value) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}

export async function placePin(place) {
  await tap(/(Place|Move) the pin/);
  fireEvent(await screen.findByLabelText('Map on which to place the pin'), 'place', place);
  await tap('Confirm this place');
}

export async function pickDate(label, date) {
  const [dayButton] = await screen.findAllByRole('button', { name: new RegExp(`^${label}, `) });
  fireEvent.press(dayButton);
  fireEvent(await screen.findByLabelText(`Picker: ${label}`), 'change', date);
}

export const pullToRefresh = () =>
  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

export const untilGone = (text) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
