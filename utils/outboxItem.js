import { z } from '../rules/zod';
import { isRefusal } from './api';
import { formValuesSchema } from './draft';

const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 10 * 60_000;
const DAY_SECONDS = 24 * 60 * 60;

// These say nothing against the item itself.
const PASSING_REFUSALS = ['unauthorized', 'too_many_requests', 'bad_upload'];

/** An item as it is stored on the phone. */
export const outboxItemSchema = z.object({
  draftId: z.string(),
  ownerId: z.string(),
  kind: z.enum(['reports', 'ideas']),
  values: formValuesSchema,
  /** Whether the server may already hold other values for this draft. */
  corrected: z.boolean(),
  createdAt: z.number(),
  state: z.enum(['waiting', 'overQuota', 'refused']),
  reason: z.string().nullable(),
  failures: z.number(),
  notBefore: z.number(),
});

export function newItem({ draftId, ownerId, kind, values, corrected }, earlier, now) {
  const differs =
    earlier !== undefined && JSON.stringify(earlier.values) !== JSON.stringify(values);
  return {
    draftId,
    ownerId,
    kind,
    values,
    corrected: corrected || differs || Boolean(earlier?.corrected),
    createdAt: earlier?.createdAt ?? now,
    state: 'waiting',
    reason: null,
    failures: 0,
    notBefore: now,
  };
}

export function afterFailure(item, error, now) {
  if (error.code === 'quota_exceeded') {
    const notBefore = now + (error.retryAfterSeconds ?? DAY_SECONDS) * 1000;
    return { ...item, state: 'overQuota', notBefore };
  }
  const isHopeless =
    (isRefusal(error) && !PASSING_REFUSALS.includes(error.code)) || error.code === 'photo_missing';
  if (isHopeless) return { ...item, state: 'refused', reason: error.code };

  const waitMs = Math.min(FIRST_WAIT_MS * 2 ** item.failures, LONGEST_WAIT_MS);
  return { ...item, state: 'waiting', failures: item.failures + 1, notBefore: now + waitMs };
}

/** `eagerly` skips the wait after a failure, but never the wait for tomorrow's quota. */
export function isDue(item, now, { eagerly }) {
  if (item.state === 'refused') return false;
  return item.notBefore <= now || (eagerly && item.state === 'waiting');
}
