import { randomUUID } from 'node:crypto';
import { withoutRepeats } from '../identity.js';
import { inBatches, parseItems } from './batches.js';
import { lockForImport, saveRows } from './queries.js';

/**
 * Previews and stores a kind whose every item is one row of `table`.
 *
 * - `match(sql, items)` pairs each item with the stored row that it replaces.
 * - `blank` is what a new row holds where its item says nothing, if not null.
 * - `doubtsAbout({ item, stored })` gives the problems that the clerk should check first.
 */
export function rowStore({
  kind,
  table,
  schema,
  match,
  blank = {},
  toRow = (fields) => fields,
  doubtsAbout = () => [],
}) {
  const fieldNames = Object.keys(schema.shape);

  function rowOf({ item, stored }) {
    const values = { ...blank, ...stored, ...item };
    const fields = Object.fromEntries(fieldNames.map((name) => [name, values[name] ?? null]));
    return { id: stored?.id ?? randomUUID(), ...toRow(fields) };
  }

  async function preview(sql, entries) {
    const matches = await match(
      sql,
      entries.map(({ item }) => item),
    );
    const items = matches.map(({ item, stored }, index) => {
      const kept = entries[index].assumed.map((field) => [field, stored?.[field] ?? item[field]]);
      return { ...item, ...Object.fromEntries(kept), action: stored ? 'update' : 'add' };
    });
    return { items, problems: matches.flatMap(doubtsAbout) };
  }

  async function confirm(sql, sentItems) {
    const items = withoutRepeats(kind, await parseItems(schema, sentItems));
    return sql.begin(async (transaction) => {
      await lockForImport(transaction, table);
      const matches = await match(transaction, items);
      for await (const batch of inBatches(matches)) {
        await saveRows(transaction, table, batch.map(rowOf));
      }
      const updated = matches.filter(({ stored }) => stored).length;
      return { added: matches.length - updated, updated };
    });
  }

  return { preview, confirm };
}
