import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { tap, type } from './support/gestures';
import { addReport, fillInReport, LAMP } from './support/scenes';
import {
  BENCH,
  delay,
  fillInIdea,
  GENERIC_ERROR,
  late,
  queueReport,
  refusal,
  takePhoto,
} from './support/sending';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';
import { FAULTS } from './support/testNetwork';

const api = setUpApi();
const phone = setUpPhone(api);

const textOnDisk = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function tapSignOut() {
  await tap('More', 'tab');
  await tap('Account');
  await tap('Sign out');
}

async function signOutAnyway() {
  await tap('Sign out anyway');
  await screen.findByText('You are signed out');
}

describe('signing in', () => {
  const answerWith = (identityToken, suggestedName) =>
    phone.services.signIn.providers[0].authenticate.mockResolvedValue({
      provider: 'google',
      credentials: { identityToken },
      suggestedName,
    });

  test('for the first time opens the profile, with the name that the provider gave', async () => {
    answerWith('dev:resident', 'Zoé & Léo');
    await phone.open('/screens/sign-in');

    await tap('Test resident');

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Zoé & Léo');
  });

  test('with a token that the server rejects says so', async () => {
    answerWith('expired');
    await phone.open('/screens/sign-in');

    await tap('Test resident');

    expect(await screen.findByText(/Sign-in did not work/)).toBeOnTheScreen();
  });

  test('slowly does not close the form that its author went back to', async () => {
    const letThrough = delay(phone, /POST \/auth/);
    await phone.open('/ideas/new');
    await fillInIdea();
    await tap('Send');
    await tap('Test resident');
    await tap('Back');

    await letThrough();
    await type('Your name', 'Camille');
    await tap('Save');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(BENCH.title);
  });
});

describe('a signed-in resident', () => {
  let resident;
  beforeEach(async () => {
    resident = await phone.signIn('resident');
  });

  test('sees their edited profile on Account', async () => {
    await phone.open('/screens/account');
    await tap('Edit my profile');
    await type('Your name', 'Camille');
    await type('Phone', '06.39.98.12.34');

    await tap('Save');

    expect(await screen.findByText('Camille')).toBeOnTheScreen();
    expect(screen.getByText('06 39 98 12 34')).toBeOnTheScreen();
  });

  test('keeps their session through a start at which the keystore could not be read', async () => {
    jest.spyOn(phone.services.sessionStore, 'read').mockResolvedValueOnce(null);
    await phone.open('/screens/account');

    await phone.open('/screens/account');

    expect(screen.getByText(resident.user.code)).toBeOnTheScreen();
  });

  test('exports their data to the share sheet', async () => {
    const { shareFile } = phone.services.sharing;
    await addReport(resident);
    await phone.open('/screens/privacy');

    await tap('Export my data');

    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    expect(JSON.parse(shareFile.mock.lastCall[0].text).reports).toMatchObject([
      { description: LAMP },
    ]);
  });

  test('who signs out offline has the session ended when the connection returns', async () => {
    phone.network.goOffline();
    await phone.open('/screens/account');
    await tap('Sign out');
    await screen.findByText('You are signed out');
    await phone.open('/screens/account');

    phone.network.goOnline();

    await waitFor(async () => expect((await resident.get('/me')).status).toBe(401));
  });

  test('who signs out leaves none of their saved reports on the disk', async () => {
    await addReport(resident);
    await phone.open('/more');
    await waitFor(async () => expect(await textOnDisk()).toContain(LAMP));

    await tapSignOut();

    await waitFor(async () => expect(await textOnDisk()).not.toContain(LAMP));
  });

  test('who signs out, once asked, leaves the next person a blank report form', async () => {
    await phone.open('/report');
    await type('Description', LAMP);
    await tapSignOut();
    await screen.findByText(/A form that you started is not finished/);

    await signOutAnyway();

    await tap('Back');
    await tap('Report', 'tab');
    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
  });

  test('who signs out, once asked, leaves no unsent report or photo', async () => {
    phone.network.goOffline();
    await phone.open('/report');
    await takePhoto();
    await queueReport();
    await tap('Back');
    await tapSignOut();
    await screen.findByText(/One report or idea has not been sent yet/);

    await signOutAnyway();

    expect(await textOnDisk()).not.toContain(LAMP);
    expect(phone.services.photos.files.size).toBe(0);
  });

  test('who signs out during an upload leaves nothing when it then fails', async () => {
    const { answer, give } = late();
    phone.network.spoil(/POST \/reports/, () => answer.then(refusal(401, 'unauthorized')));
    await phone.open('/report');
    await fillInReport();
    await tap('Send');
    await tapSignOut();
    await signOutAnyway();

    await give();

    expect(await textOnDisk()).not.toContain(LAMP);
  });

  test('stays signed in when deleting the account fails', async () => {
    phone.network.spoil(/DELETE \/me/, FAULTS.serverError);
    await phone.open('/screens/account');
    await tap('Delete my account');

    await tap('Yes, delete my account');

    await screen.findByText(GENERIC_ERROR);
    expect(screen.getByText(resident.user.code)).toBeOnTheScreen();
  });
});

describe('before deleting their account', () => {
  async function askToDelete() {
    await phone.signIn('staff');
    await phone.open('/screens/account');
    await tap('Delete my account');
    await screen.findByText('Delete your account?');
  }

  test('the last staff member is warned', async () => {
    await askToDelete();

    expect(screen.getByText(/You are the last staff member/)).toBeOnTheScreen();
  });

  test('one of two staff members is not', async () => {
    const { user } = await api.signIn('colleague');
    await api.staff.create('/staff/members', { code: user.code });

    await askToDelete();

    expect(screen.queryByText(/You are the last staff member/)).not.toBeOnTheScreen();
  });
});
