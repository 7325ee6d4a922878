// Both services' tokens last an hour, and Apple refuses one renewed within twenty minutes.
const RENEW_AFTER_MS = 40 * 60_000;

/** Shares the token that `obtain(now)` gives among all requests, until it is old or discarded. */
export function keepBearerToken(obtain) {
  let kept = null;

  function renew(now) {
    const entry = { obtainedAt: now };
    entry.promise = obtain(now);
    entry.promise.then(
      (token) => (entry.token = token),
      () => (kept = null),
    );
    return entry;
  }

  return {
    get(now) {
      if (!kept || now - kept.obtainedAt >= RENEW_AFTER_MS) kept = renew(now);
      return kept.promise;
    },
    /** A thousand requests may be refused for one token, which must be renewed only once. */
    discard(token) {
      if (kept?.token === token) kept = null;
    },
  };
}
