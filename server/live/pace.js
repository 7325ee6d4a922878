import { coalesce } from '../coalesce.js';

const USUAL_INTERVAL_MS = 1000;
const POLLS_INTERVAL_MS = 3000;

/** Each message makes every phone read again, so bursts are thinned. An alert never waits. */
export function paceChanges(tellPhones) {
  const usual = coalesce(USUAL_INTERVAL_MS, tellPhones);
  const special = { alerts: tellPhones, polls: coalesce(POLLS_INTERVAL_MS, tellPhones) };
  return (subject) => (special[subject] ?? usual)(subject);
}
