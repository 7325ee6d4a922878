import { isOpen } from '../utils/pollTiming';
import { useNow } from './useNow';
import { useRead } from './useRead';

export function usePolls() {
  const read = useRead('/polls');
  const now = useNow();
  const polls = read.data?.items ?? [];
  return {
    read,
    open: polls.filter((poll) => isOpen(poll, now)),
    closed: polls.filter((poll) => !isOpen(poll, now)),
  };
}
