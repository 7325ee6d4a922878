import * as Location from 'expo-location';
import { location } from '../../phone/location';

jest.mock('expo-location');

const fix = (accuracy) => ({ coords: { latitude: 48.9, longitude: -0.48, accuracy } });
const FOUND = { status: 'found', lat: 48.9, lng: -0.48 };

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(fix(8));
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test('a precise fix is found', async () => {
  expect(await location.locate()).toEqual(FOUND);
});

test('reading the permission asks for nothing', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  expect(await location.permission()).toBe('undetermined');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a refusal is reported', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await location.locate()).toEqual({ status: 'denied' });
});

test('location switched off is not taken for a refusal', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await location.locate()).toEqual({ status: 'off' });
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'a permission limited to %j gives no pin',
  async (limit) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...limit });
    expect(await location.locate()).toEqual({ status: 'coarse' });
  },
);

test('a fix that may be a kilometre off gives no pin', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(fix(1000));
  expect(await location.locate()).toEqual({ status: 'coarse' });
});

test('a GPS that never answers is given up on', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const answer = location.locate();
  await jest.runAllTimersAsync();
  expect(await answer).toEqual({ status: 'unavailable' });
});

test('a recent position serves when the GPS fails', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));
  Location.getLastKnownPositionAsync.mockResolvedValue(fix(20));
  expect(await location.locate()).toEqual(FOUND);
});
