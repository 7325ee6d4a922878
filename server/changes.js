import { randomUUID } from 'node:crypto';
import { SUBJECTS } from '../rules/subjects.js';
import { coalesce } from './coalesce.js';

const CHANNEL = 'changes';
const NOTIFY_INTERVAL_MS = 100;
const NOTIFY_RETRY_MS = 1000;

function listenerList() {
  const listeners = [];
  return {
    add: (listener) => listeners.push(listener),
    tell: (subject) => listeners.forEach((listener) => listener(subject)),
  };
}

/**
 * Tells every API process which subject changed: this one at once, the others through NOTIFY.
 * Announce after the commit. NOTIFY inside a transaction makes all commits wait in one line.
 */
export async function openChanges(sql, log) {
  const thisProcess = randomUUID();
  const here = listenerList();
  const everywhere = listenerList();

  const notify = coalesce(NOTIFY_INTERVAL_MS, (subject) => {
    sql.notify(CHANNEL, `${subject} ${thisProcess}`).catch((err) => {
      const isShuttingDown = err.code === 'CONNECTION_ENDED';
      if (isShuttingDown) return;
      log.warn({ err }, 'A change has not reached other processes yet');
      setTimeout(notify, NOTIFY_RETRY_MS, subject).unref();
    });
  });

  function hear(subject, sender) {
    if (sender !== thisProcess) here.tell(subject);
    everywhere.tell(subject);
  }
  // Anything may have changed while the listening connection was down.
  const onConnect = () => SUBJECTS.forEach((subject) => hear(subject));
  await sql.listen(CHANNEL, (payload) => hear(...payload.split(' ')), onConnect);

  return {
    /** For caches: called as soon as this process knows. */
    onChange: here.add,
    /** For phones, whose next request may reach any process: called once all have been notified. */
    onChangeEverywhere: everywhere.add,
    announce(subject) {
      here.tell(subject);
      notify(subject);
    },
  };
}
