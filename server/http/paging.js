import { id, instant, optional } from '../../rules/fields.js';
import { z } from '../../rules/zod.js';

const PAGE_SIZE = 20;

/** Where the previous page stopped: its last row's instant and id. */
export const cursor = optional(
  z
    .string()
    .transform((value) => value.split('_'))
    .pipe(z.tuple([instant, id])),
);

export const pageQuery = z.object({ cursor });

/**
 * One page of `query`, newest first. `query` ends in a `where` clause, and `field` names its
 * instant. A cursor costs the same on every page, and a new row never shifts the later ones.
 */
export async function newestFirst(sql, query, field, after) {
  const rows = await sql`
    ${query}
    ${after ? sql`and (${sql(field)}, id) < (${after[0]}, ${after[1]})` : sql``}
    order by ${sql(field)} desc, id desc
    limit ${PAGE_SIZE + 1}`;
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  const nextCursor = rows.length > PAGE_SIZE ? `${last[field].toISOString()}_${last.id}` : null;
  return { items, nextCursor };
}
