import { act, cleanupAsync } from '@testing-library/react-native';

// Only Date and intervals are faked: calls to the API need the other timers.
const REAL_TIMERS = [
  'cancelAnimationFrame',
  'clearImmediate',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setImmediate',
  'setTimeout',
];

export function setUpClock(api) {
  afterEach(async () => {
    await cleanupAsync();
    jest.useRealTimers();
  });

  return {
    /** Closes the app and sets the phone and the server. A time with no zone is the phone's. */
    async set(time) {
      await cleanupAsync();
      const now = new Date(time);
      jest.useFakeTimers({ now, advanceTimers: true, doNotFake: REAL_TIMERS });
      await api.setClock(now.toISOString());
      // A jump of years ends the earlier session.
      api.staff = await api.signIn('staff');
    },
    /** After `set`, lets time pass on the phone alone. */
    passMinutes: (minutes) => act(() => jest.advanceTimersByTime(minutes * 60_000)),
  };
}
