const SHORTEST_SECONDS = 0.25;
const LONGEST_SECONDS = 15 * 60;
const JITTER = 0.25;

/** Doubles with each earlier attempt, and is never less than the service asked for. */
export function backOffSeconds(askedSeconds, earlierAttempts) {
  const doubled = Math.max(askedSeconds, SHORTEST_SECONDS) * 2 ** earlierAttempts;
  const seconds = Math.max(askedSeconds, Math.min(doubled, LONGEST_SECONDS));
  return seconds * (1 + JITTER * Math.random());
}
