import { isDeepStrictEqual } from 'node:util';
import { readCollections } from './calendars/readCollections.js';
import { readEvents } from './calendars/readEvents.js';
import { readDirectory } from './directory/readDirectory.js';
import { isGarbled } from './fileText.js';
import { Findings } from './findings.js';
import { identityMap } from './identity.js';
import { MAX_ITEMS_BYTES } from './limits.js';
import { readMenus } from './menus/readMenus.js';
import { refusal } from './refusals.js';

const READERS = {
  menus: readMenus,
  directory: readDirectory,
  events: readEvents,
  collections: readCollections,
};

function isLegible({ row, item }, findings) {
  const field = Object.keys(item).find((name) => isGarbled(String(item[name])));
  if (field) findings.report(row, 'garbled_text', { field, value: item[field] });
  return !field;
}

function firstOfEach(kind, entries, findings) {
  const seen = identityMap(kind);
  return entries.filter((entry) => {
    const earlier = seen.findOrAdd(entry.item, entry);
    if (!earlier) return true;
    if (isDeepStrictEqual(earlier.item, entry.item)) findings.skip('repeated');
    else findings.report(entry.row, 'conflicting_row', { value: earlier.row });
    return false;
  });
}

/** A long description that repeats every hour makes a small file very large. */
function checkWeight(entries) {
  let bytes = 0;
  for (const { item } of entries) {
    bytes += Buffer.byteLength(JSON.stringify(item));
    if (bytes > MAX_ITEMS_BYTES) throw refusal('file_too_complex');
  }
}

/** Reads a file with no help from the database. `entries` are what `Findings` accepted. */
export async function readFile(kind, bytes, options) {
  const findings = new Findings();
  const table = await READERS[kind](bytes, options, findings);
  checkWeight(findings.accepted);
  const legible = findings.accepted.filter((entry) => isLegible(entry, findings));
  const entries = firstOfEach(kind, legible, findings);
  if (entries.length + findings.problems.length === 0) findings.report(null, 'nothing_to_import');
  return {
    entries,
    problems: findings.problems.sort((a, b) => a.row - b.row),
    headers: table?.headers.filter(Boolean) ?? [],
    columns: table?.columns ?? {},
    skipped: findings.skipped,
  };
}
