import { act, screen, waitFor } from '@testing-library/react-native';
import { village } from '../../rules/village';
import { choose, placePin, tap, type, untilGone } from './support/gestures';
import { fillInReport, LAMP, storedReports } from './support/scenes';
import {
  callsTo,
  delay,
  doubleTap,
  endSessionsOf,
  GENERIC_ERROR,
  late,
  refusal,
  signInAs,
  takePhoto,
} from './support/sending';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';
import { FAULTS } from './support/testNetwork';

const api = setUpApi();
const phone = setUpPhone(api);

const SENDING = /POST \/reports/;
const FIX = { status: 'found', ...village.centre };

let resident;
beforeEach(async () => {
  resident = await phone.signIn('resident');
  await phone.open('/report');
});

async function fillInWithAddress() {
  await choose('Street lighting');
  await type('Description', LAMP);
  await type('Address or landmark', '3 rue du Lavoir');
}

describe('the place', () => {
  test('can be a typed address, with no map', async () => {
    await fillInWithAddress();

    await tap('Send');

    await screen.findByText('Sent');
    expect(await storedReports(api)).toMatchObject([
      { addressText: '3 rue du Lavoir', approximate: true },
    ]);
  });

  test.each([
    ['denied', /may not use your position/],
    ['off', /Location is turned off/],
    ['unavailable', /could not be found/],
  ])('says what to do when the GPS is %s', async (status, advice) => {
    phone.services.location.locate.mockResolvedValue({ status });

    await tap('Use my position');

    expect(await screen.findByText(advice)).toBeOnTheScreen();
  });

  test('still says that the GPS is coarse once the permission dialog has closed', async () => {
    phone.services.location.locate.mockResolvedValue({ status: 'coarse' });
    await tap('Use my position');
    await screen.findByText(/not precise enough/);

    await act(async () => phone.setAppState('active'));

    expect(screen.getByText(/not precise enough/)).toBeOnTheScreen();
  });

  describe('while the GPS is slow', () => {
    let fix;
    beforeEach(async () => {
      fix = late();
      phone.services.location.locate.mockReturnValue(fix.answer);
      await tap('Use my position');
    });

    test('a pin placed by hand stays where it is', async () => {
      const byHand = { lat: village.centre.lat + 0.001, lng: village.centre.lng };
      await placePin(byHand);

      await fix.give(FIX);

      expect(screen.getByLabelText('Map with the pin').props.pins).toMatchObject([byHand]);
    });

    test('the next report does not get the position of one that was sent', async () => {
      await fillInWithAddress();
      await tap('Send');
      await tap('Back');

      await fix.give(FIX);

      expect(screen.getByLabelText('Map of the village')).toBeOnTheScreen();
    });
  });
});

describe('photos', () => {
  test('the gallery offers only as many as still fit', async () => {
    await takePhoto();

    await tap('Gallery');

    await screen.findByLabelText('Photo 3');
    expect(phone.services.photos.pick).toHaveBeenCalledWith(2);
  });

  test.each([
    ['Camera', 'take', /needs the camera/],
    ['Gallery', 'pick', /needs your photos/],
  ])('a denied %s gives the reason and leads to the settings', async (button, picker, reason) => {
    phone.services.photos[picker].mockResolvedValue({ status: 'denied', names: [] });
    await tap(button);
    await screen.findByText(reason);

    await tap('Open settings');

    expect(phone.services.links.openSettings).toHaveBeenCalled();
  });

  test('Send waits for one that is still being resized', async () => {
    phone.services.photos.take.mockReturnValue(late().answer);

    await tap('Camera');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('an app killed behind the camera reopens on the form, with the photo', async () => {
    const { photos } = phone.services;
    const { names } = await photos.pick(1);
    await type('Description', LAMP);
    photos.take.mockReturnValue(late().answer);
    await tap('Camera');
    await waitFor(() => expect(photos.take).toHaveBeenCalled());
    photos.recover.mockResolvedValueOnce(names);

    await phone.open('/');

    expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(LAMP);
  });
});

describe('after the app was killed', () => {
  beforeEach(async () => {
    await fillInReport();
    await takePhoto();
    await phone.open('/report');
  });

  test('the half-written report can be sent, whole', async () => {
    await tap('Send');

    await screen.findByText('Sent');
    expect(await storedReports(api)).toMatchObject([
      { description: LAMP, photos: [{}], ...village.centre },
    ]);
  });

  test('starting again gives a blank form', async () => {
    await tap('Start again');
    await screen.findByText('Start again?');
    await tap('Start again');

    await untilGone('We kept what you had started.');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  });
});

describe('sending', () => {
  beforeEach(fillInReport);

  test('a double tap makes one call', async () => {
    await doubleTap('Send');

    await screen.findByText('Sent');
    expect(callsTo(phone, 'POST /reports')).toHaveLength(1);
  });

  test('a second report from the same form is a report of its own', async () => {
    await tap('Send');
    await tap('Back');
    await fillInReport();

    await tap('Send');

    await screen.findByRole('heading', { name: 'My reports' });
    expect(await storedReports(api)).toHaveLength(2);
  });

  test('a 401 leads to Sign in, and back to the draft', async () => {
    await phone.untilSynced();
    await endSessionsOf(api, resident);
    await tap('Send');

    await signInAs(api, phone, 'resident');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue(LAMP);
  });

  test('a 403 says "Not allowed"', async () => {
    phone.network.spoil(SENDING, refusal(403, 'forbidden'));

    await tap('Send');

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  });

  test('a 429 keeps the input and queues nothing', async () => {
    phone.network.spoil(SENDING, refusal(429, 'quota_exceeded'));

    await tap('Send');

    await screen.findByText('Try again tomorrow');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(LAMP);
    expect(screen.queryByText(/not sent yet/)).not.toBeOnTheScreen();
  });

  test('a server error offers a retry, which sends the same input', async () => {
    phone.network.spoil(SENDING, FAULTS.serverError);
    await tap('Send');
    await screen.findByText(GENERIC_ERROR);
    phone.network.mend();

    await tap('Try again');

    await screen.findByText('Sent');
    expect(await storedReports(api)).toMatchObject([{ description: LAMP }]);
  });

  describe('slowly', () => {
    let letThrough;
    beforeEach(async () => {
      letThrough = delay(phone, SENDING);
      await tap('Send');
      await waitFor(() => expect(callsTo(phone, 'POST /reports')).toHaveLength(1));
    });

    afterEach(async () => {
      await letThrough();
      await phone.untilSynced();
    });

    test('shows how far the upload is', async () => {
      const [{ config }] = callsTo(phone, 'POST /reports');

      act(() => config.onUploadProgress({ progress: 0.4 }));

      expect(screen.getByRole('progressbar', { name: 'Sending… 40%' })).toBeOnTheScreen();
    });

    test('does not pull its author away from the emergency numbers', async () => {
      await tap(/^SOS/);

      await letThrough();

      await screen.findByText('Sent');
      await tap('Back');
      expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
    });
  });

  test('a refusal reaches an author who has gone to another tab', async () => {
    const { answer, give } = late();
    phone.network.spoil(SENDING, () => answer.then(refusal(429, 'quota_exceeded')));
    await tap('Send');
    await tap('Home', 'tab');

    await give();

    expect(await screen.findByText('Not sent. Try again tomorrow')).toBeOnTheScreen();
  });
});
