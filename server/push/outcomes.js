// What a channel's `send` can give. A `reason` is logged, so it never holds a token.

export const ACCEPTED = { result: 'accepted' };

/** Sending this push again would not help. */
export const refused = (reason) => ({ result: 'refused', reason });

/** The token will never work again, so its device is dropped. */
export const gone = (reason) => ({ result: 'gone', reason });

export const retryAfter = (seconds, reason) => ({ result: 'retry', seconds, reason });

/** Most often a connection that was closed, which a new one mends at once. */
export const unanswered = (error) => retryAfter(0, error.code ?? error.name);
