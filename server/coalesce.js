/**
 * Calls `send(key)` at once, then at most once every `intervalMs` for that key.
 * A call made during the wait is not lost: one more is sent when the wait ends.
 */
export function coalesce(intervalMs, send) {
  const calledWhileWaiting = new Map();

  return function call(key) {
    if (calledWhileWaiting.has(key)) {
      calledWhileWaiting.set(key, true);
      return;
    }
    calledWhileWaiting.set(key, false);
    send(key);
    setTimeout(() => {
      const isOwed = calledWhileWaiting.get(key);
      calledWhileWaiting.delete(key);
      if (isOwed) call(key);
    }, intervalMs).unref();
  };
}
