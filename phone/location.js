import * as Location from 'expo-location';

const PATIENCE_MS = 12_000;
const RECENT_MS = 60_000;
// A pin further off than this would send the road crew to another street.
const PRECISE_METRES = 100;

/** The library has no time limit of its own, and indoors it may never answer. */
async function freshPosition() {
  let timer;
  const tooLate = new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), PATIENCE_MS);
  });
  const position = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    // Refusing Android's offer of Google's location service would otherwise rule out GPS too.
    mayShowUserSettingsDialog: false,
  }).catch(() => null);
  return Promise.race([position, tooLate]).finally(() => clearTimeout(timer));
}

const recentPosition = () =>
  Location.getLastKnownPositionAsync({ maxAge: RECENT_MS, requiredAccuracy: PRECISE_METRES }).catch(
    () => null,
  );

export const location = {
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,

  async locate() {
    // Asked first because iOS calls the permission denied while location is switched off.
    if (!(await Location.hasServicesEnabledAsync())) return { status: 'off' };

    const { granted, ios, android } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return { status: 'coarse' };

    const position = (await freshPosition()) ?? (await recentPosition());
    if (!position) return { status: 'unavailable' };
    const { latitude, longitude, accuracy } = position.coords;
    if (accuracy > PRECISE_METRES) return { status: 'coarse' };
    return { status: 'found', lat: latitude, lng: longitude };
  },
};
