import { setImmediate } from 'node:timers/promises';
import { invalid } from '../../http/errors.js';
import { onlyGiven } from '../findings.js';

const BATCH_SIZE = 500;

/** Gives `items` a batch at a time, letting other requests through in between. */
export async function* inBatches(items) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
    await setImmediate();
  }
}

/** Checks each item, and keeps of it only the fields that it names. */
export async function parseItems(schema, items) {
  const parsed = [];
  for await (const batch of inBatches(items)) {
    for (const item of batch) {
      const { data, error } = schema.safeParse(item);
      if (error) {
        const [{ path, message }] = error.issues;
        throw invalid({ [['items', parsed.length, ...path].join('.')]: message });
      }
      parsed.push(onlyGiven(data, item));
    }
  }
  return parsed;
}
