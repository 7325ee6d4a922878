// What the tests of the staff area share.
import { Blob } from 'node:buffer';
import { screen } from '@testing-library/react-native';
import { addDays } from '../../../rules/days';
import { dayOf, instantAt } from '../../../utils/dates';
import { pickDate, tap } from './gestures';

export const dayIn = (days) => addDays(dayOf(new Date()), days);

export const pickDay = (label, day) => pickDate(label, new Date(instantAt(day, '12:00')));

export async function save(button = 'Save') {
  await tap(button);
  await screen.findByText('Saved');
}

/** The file that the phone's picker gives next. */
export function offerFile(phone, name, content, size = content.length) {
  phone.services.documents.pick.mockResolvedValueOnce({ name, size, part: new Blob([content]) });
}

export const itemsAt = async (api, path) => (await api.staff.get(path)).body.items;
