import { ACCEPTED } from '../../server/push/outcomes.js';

/** Channels that accept every push, and print each alert once. */
export function pushStandIn(print = console.log) {
  const printedIds = new Set();

  async function send(pushToken, { title, data: { alertId } }) {
    if (alertId && !printedIds.has(alertId)) {
      printedIds.add(alertId);
      print(`Push stand-in: alert ${JSON.stringify(title)}`);
    }
    return ACCEPTED;
  }
  return { ios: { send }, android: { send } };
}
