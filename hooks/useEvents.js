import { useNow } from './useNow';
import { useRead } from './useRead';

/** Upcoming events. Those of a saved list drop out as they end. */
export function useEvents() {
  const read = useRead('/events');
  const now = useNow();
  return { read, events: read.data?.items.filter((event) => event.upcomingUntil >= now) ?? [] };
}
