import { add } from 'date-fns/add';

/** A clock that runs like the real one, from wherever a test puts it. */
export function testClock() {
  let offsetMs = 0;
  const now = () => new Date(Date.now() + offsetMs);
  function set(instant) {
    offsetMs = new Date(instant) - Date.now();
  }
  return { now, set, advance: (duration) => set(add(now(), duration)) };
}
