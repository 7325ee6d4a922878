import { setImmediate } from 'node:timers/promises';
import { batchesOf } from '../../batches.js';
import { invalid } from '../../http/errors.js';
import { onlyGiven } from '../findings.js';

const BATCH_SIZE = 500;

/** Gives `items` a batch at a time, letting other requests through in between. */
export async function* inBatches(items) {
  for (const batch of batchesOf(items, BATCH_SIZE)) {
    yield batch;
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
