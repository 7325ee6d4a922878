import { randomUUID } from 'node:crypto';
import { SUBJECTS } from '../rules/subjects.js';
import { coalesce } from './coalesce.js';

const CHANNEL = 'changes';
const NOTIFY_INTERVAL_MS = 100;

/**
 * Tells every API process which subject changed: this one at once, the others through NOTIFY.
 * Announce after the commit. NOTIFY inside a transaction makes all commits wait in one line.
 */
export async function openChanges(sql, log) {
  const thisProcess = randomUUID();
  const listeners = [];
  const tellListeners = (subject) => listeners.forEach((listener) => listener(subject));

  const tellOtherProcesses = coalesce(NOTIFY_INTERVAL_MS, (subject) => {
    sql
      .notify(CHANNEL, `${subject} ${thisProcess}`)
      .catch((err) => log.warn({ err }, 'A change was not announced to other processes'));
  });

  function onNotify(payload) {
    const [subject, sender] = payload.split(' ');
    if (sender !== thisProcess) tellListeners(subject);
  }
  // Anything may have changed while the listening connection was down.
  const onConnect = () => SUBJECTS.forEach(tellListeners);
  await sql.listen(CHANNEL, onNotify, onConnect);

  return {
    onChange: (listener) => listeners.push(listener),
    announce(subject) {
      tellListeners(subject);
      tellOtherProcesses(subject);
    },
  };
}
