import { useEffect, useState } from 'react';
import { dayOf } from '../utils/dates';
import { onForeground } from '../utils/foreground';

const TICK_MS = 15_000;

const instantNow = () => new Date().toISOString();
const dayNow = () => dayOf(new Date());

function useClock(readClock) {
  const [reading, setReading] = useState(readClock);
  useEffect(() => {
    const tick = () => setReading(readClock());
    const timer = setInterval(tick, TICK_MS);
    const stopWatching = onForeground(tick);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [readClock]);
  return reading;
}

/** The current instant, written as the API writes its own so that the two compare. */
export const useNow = () => useClock(instantNow);

export const useToday = () => useClock(dayNow);
