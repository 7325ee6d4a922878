import { isDeepStrictEqual } from 'node:util';
import { nextOrder } from './queries.js';

/**
 * The columns to store for an item that has a place in a list. A form may still hold the order
 * from before a reorder, so an edit moves the item only when it changes nothing else.
 */
export async function withOrder(sql, table, { order, ...content }, stored) {
  if (!stored) return { ...content, order: order ?? (await nextOrder(sql, table)) };
  const isMove = order !== null && isDeepStrictEqual({ ...stored, ...content }, { ...stored });
  return isMove ? { order } : content;
}
