import { Readable } from 'node:stream';
import { LRUCache } from 'lru-cache';
import { orNotFound } from '../http/errors.js';
import { readSlice } from './queries.js';

const SLICE_BYTES = 256 * 1024;
const CACHE_BYTES = 48 * 2 ** 20;

/**
 * Gives a function that streams one column of a stored file. A slow phone holds a slice, never the
 * whole file, and since files do not change, everyone who reads one shares the same slices.
 */
export function fileReader(sql) {
  const slices = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length,
    fetchMethod: async (key, stale, { context }) => orNotFound(await readSlice(sql, context)),
    // A slice that is evicted while it loads must still reach those who wait for it.
    ignoreFetchAbort: true,
  });

  async function* slicesOf({ id, column, size }) {
    for (let start = 0; start < size; start += SLICE_BYTES) {
      const context = { id, column, start, length: SLICE_BYTES };
      yield slices.fetch(`${id} ${column} ${start}`, { context });
    }
  }

  return (content) => Readable.from(slicesOf(content), { objectMode: false });
}
