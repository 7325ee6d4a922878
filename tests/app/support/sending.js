// Scenes and gestures for what a resident sends.
import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { itemsAt } from './clerk';
import { choose, tap, type } from './gestures';
import { fillInReport } from './scenes';

export const GENERIC_ERROR = 'Something went wrong. Please try again.';
export const TWO_LAMPS = 'Both lamps by the bus stop are out.';
export const BENCH = {
  title: 'A bench by the pond',
  text: 'There is nowhere to sit on the way to the shop.',
  theme: 'facilities',
};

export const addIdea = (author) => author.create('/ideas', { ...BENCH, draftId: randomUUID() });

export const storedIdeas = (api) => itemsAt(api, '/staff/ideas');

export const endSessionsOf = (api, { user }) =>
  api.query(`delete from sessions where user_id = '${user.id}'`);

export async function fillInIdea() {
  await type('Title', BENCH.title);
  await type('Your idea', BENCH.text);
  await choose('Facilities');
}

export async function takePhoto() {
  await tap('Camera');
  await screen.findByLabelText('Photo 1');
}

/** From the Report tab, on a connection that will not carry it. */
export async function queueReport() {
  await fillInReport();
  await tap('Send');
  await screen.findByRole('heading', { name: 'My reports' });
}

export async function doubleTap(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  fireEvent.press(button);
  fireEvent.press(button);
}

/** From the Sign in screen, as someone who has signed in before. */
export async function signInAs(api, phone, name) {
  await (await api.signIn(name)).patch('/me', { displayName: name });
  phone.services.signIn.providers[0].authenticate.mockResolvedValueOnce({
    provider: 'google',
    credentials: { identityToken: `dev:${name}` },
  });
  await tap('Test resident');
  await screen.findByText('You are signed in');
}

export const callsTo = (phone, request) =>
  phone.network.calls.filter((call) => call.request === request);

export const refusal = (status, code) => () =>
  Promise.reject({ response: { status, headers: {}, data: { error: { code } } } });

/** An answer that comes when the test gives it. */
export function late() {
  let resolve;
  const answer = new Promise((give) => (resolve = give));
  return { answer, give: (value) => act(async () => resolve(value)) };
}

/** Holds back the calls that match `pattern`. Gives the function that lets them through. */
export function delay(phone, pattern) {
  const { answer, give } = late();
  phone.network.spoil(pattern, (send) => answer.then(send));
  return give;
}
