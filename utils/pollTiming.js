import { t } from 'i18next';
import { dateAndTime, dateOf, dayOf, until } from './dates';

/** A poll already on screen closes on the phone too. */
export const isOpen = (poll, now) => poll.state === 'open' && poll.closesAt > now;

export function pollTiming(poll, now) {
  if (poll.state === 'scheduled') return t('polls.opensOn', { when: dateAndTime(poll.opensAt) });
  if (isOpen(poll, now)) return until(poll.closesAt, dayOf(now));
  return t('polls.closedOn', { date: dateOf(poll.closesAt) });
}
