import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { village } from '../../rules/village';
import { answerReport } from '../support/reports';
import { placePin, pullToRefresh, tap, type, untilGone } from './support/gestures';
import { addReport, fillInReport, LAMP, storedReports } from './support/scenes';
import {
  BENCH,
  callsTo,
  endSessionsOf,
  fillInIdea,
  late,
  queueReport,
  signInAs,
  storedIdeas,
  takePhoto,
  TWO_LAMPS,
} from './support/sending';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';
import { FAULTS } from './support/testNetwork';

const api = setUpApi();
const phone = setUpPhone(api);

const SENDING = /POST \/reports/;
const WAITING = 'Waiting to send';

const untilStored = (reports) =>
  waitFor(async () => expect(await storedReports(api)).toMatchObject(reports));

let resident;
beforeEach(async () => {
  resident = await phone.signIn('resident');
});

test('a report with three photos, queued offline, arrives whole after a restart', async () => {
  const place = { lat: village.centre.lat + 0.001, lng: village.centre.lng };
  phone.network.goOffline();
  await phone.open('/report');
  await fillInReport();
  await placePin(place);
  await tap('Gallery');
  await screen.findByLabelText('Photo 3');
  await tap('Send');
  await screen.findByText(WAITING);
  await phone.open('/');

  phone.network.goOnline();

  await untilStored([{ description: LAMP, photos: [{}, {}, {}], ...place }]);
});

test('an idea written offline goes when the connection returns', async () => {
  phone.network.goOffline();
  await phone.open('/ideas/new');
  await fillInIdea();
  await tap('Send');
  await screen.findByText(WAITING);

  phone.network.goOnline();

  await untilGone(WAITING);
  expect(await storedIdeas(api)).toMatchObject([BENCH]);
});

test('a stalled upload offers a retry, which sends the same input', async () => {
  phone.network.spoil(SENDING, FAULTS.timeOut);
  await phone.open('/report');
  await queueReport();
  phone.network.mend();

  await tap('Try again');

  await untilStored([{ description: LAMP }]);
});

test('a full phone says so and keeps the form', async () => {
  phone.network.goOffline();
  await phone.open('/report');
  await fillInReport();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await tap('Send');

  await screen.findByText(/This phone has no room left/);
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(LAMP);
});

test('My reports mentions a waiting item that cannot be read', async () => {
  await AsyncStorage.setItem('outbox:later', '{"version":2}');

  await phone.open('/screens/my-reports');

  expect(await screen.findByText(/cannot be read. It is kept/)).toBeOnTheScreen();
});

describe('a report that the server stored, but whose answer was lost', () => {
  beforeEach(async () => {
    phone.network.spoil(SENDING, FAULTS.lostAnswer);
    await phone.open('/report');
    await queueReport();
  });

  test('is stored and counted once when the app returns to the front', async () => {
    phone.network.mend();

    phone.setAppState('active');

    await untilGone(WAITING);
    expect(await storedReports(api)).toHaveLength(1);
    expect(await api.query('select * from quota_uses')).toHaveLength(1);
  });

  describe('and that its author corrects', () => {
    beforeEach(async () => {
      await tap('Edit');
      await type('Description', TWO_LAMPS);
      phone.network.mend();
    });

    test('is edited on the server', async () => {
      await takePhoto();

      await tap('Send');

      await screen.findByText('Sent');
      expect(await storedReports(api)).toMatchObject([{ description: TWO_LAMPS, photos: [{}] }]);
    });

    test('keeps the correction through a sign-in', async () => {
      await endSessionsOf(api, resident);
      phone.setAppState('active');
      await tap('Sign in');

      await signInAs(api, phone, 'resident');

      expect(await screen.findByLabelText('Description')).toHaveDisplayValue(TWO_LAMPS);
    });

    test('says so when the town hall has already taken it up', async () => {
      const [report] = await storedReports(api);
      await answerReport(api.staff, report, { status: 'acknowledged' });

      await tap('Send');

      expect(await screen.findByText(/your changes were not applied/)).toBeOnTheScreen();
    });
  });
});

test('a failing upload is not tried again each time that a read succeeds', async () => {
  phone.network.spoil(SENDING, FAULTS.unreachable);
  await phone.open('/report');
  const stoppedClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await queueReport();

  await pullToRefresh();

  stoppedClock.mockRestore();
  expect(callsTo(phone, 'POST /reports')).toHaveLength(1);
});

describe('a report queued offline', () => {
  beforeEach(async () => {
    phone.network.goOffline();
    await phone.open('/report');
    await takePhoto();
    await queueReport();
  });

  test('is erased, with its photo, when discarded', async () => {
    await tap('Discard');
    await tap('Yes, discard');

    await untilGone(WAITING);
    await waitFor(() => expect(phone.services.photos.files.size).toBe(0));
  });

  test('reopens with its correction after a kill behind the camera', async () => {
    const { take } = phone.services.photos;
    await tap('Edit');
    await type('Description', TWO_LAMPS);
    take.mockReturnValue(late().answer);
    await tap('Camera');
    await waitFor(() => expect(take).toHaveBeenCalledTimes(2));

    await phone.open('/');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue(TWO_LAMPS);
  });

  test('waits for tomorrow when the quota was spent meanwhile', async () => {
    for (let sent = 0; sent < 5; sent += 1) await addReport(resident);

    phone.network.goOnline();

    expect(await screen.findByText(/It will go tomorrow/)).toBeOnTheScreen();
  });

  describe('whose session has ended', () => {
    beforeEach(async () => {
      await endSessionsOf(api, resident);
      phone.network.goOnline();
      await tap('Sign in');
    });

    test('is pointed out on Home', async () => {
      await phone.open('/');

      expect(await screen.findByText(/Sign in again to send it/)).toBeOnTheScreen();
    });

    test('goes once its author has signed in again', async () => {
      await signInAs(api, phone, 'resident');

      await untilStored([{ userId: resident.user.id }]);
    });

    test('is not shown to the next person', async () => {
      await signInAs(api, phone, 'neighbour');

      expect(await screen.findByText('You have not sent any reports yet')).toBeOnTheScreen();
    });

    test('is not sent as the next person', async () => {
      await signInAs(api, phone, 'neighbour');

      await screen.findByText('You have not sent any reports yet');
      const senders = callsTo(phone, 'POST /reports').map(
        ({ config }) => config.headers.Authorization,
      );
      expect(new Set(senders)).toEqual(new Set([`Bearer ${resident.token}`]));
    });
  });

  describe('whose photo has gone', () => {
    beforeEach(() => phone.services.photos.files.clear());

    test('stays, with the reason', async () => {
      phone.network.goOnline();

      expect(await screen.findByText(/A photo is no longer on this phone/)).toBeOnTheScreen();
    });

    test('blocks no other', async () => {
      await tap('Back');
      await queueReport();

      phone.network.goOnline();

      await untilStored([{ photos: [] }]);
    });

    test('can be corrected and sent', async () => {
      phone.network.goOnline();
      await screen.findByText('Not sent');

      await tap('Edit');
      await tap('Remove: Photo 1');
      await tap('Send');

      await untilStored([{ description: LAMP, photos: [] }]);
    });
  });
});
