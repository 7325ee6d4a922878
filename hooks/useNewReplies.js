import { usePreference } from './usePreference';

export const SEEN_UPDATES = 'seenUpdates';

const fromTownHall = (report) =>
  report.updates.filter(({ status, message }) => message || status !== 'withdrawn');

/** Which of my reports the town hall has answered since I last opened them. */
export function useNewReplies() {
  const [seenCounts, setSeenCounts] = usePreference(SEEN_UPDATES, null);
  const hasNewReply = (report) => fromTownHall(report).length > (seenCounts?.[report.id] ?? 0);
  return {
    hasNewReply,
    markSeen(report) {
      if (hasNewReply(report))
        setSeenCounts({ ...seenCounts, [report.id]: fromTownHall(report).length });
    },
  };
}
