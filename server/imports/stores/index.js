import { directoryEntrySchema } from '../../../rules/directory.js';
import { eventSchema } from '../../../rules/events.js';
import { MENU_COURSES, menuSchema } from '../../../rules/menus.js';
import { toEventRow } from '../../events/toEventRow.js';
import { problem } from '../findings.js';
import { collectionStore } from './collectionStore.js';
import { matchEntries, matchEvents, matchMenus } from './matching.js';
import { rowStore } from './rowStore.js';

/** A file with no allergens leaves the stored ones, which were those of other dishes. */
function staleAllergens({ item, stored }) {
  if (item.allergens || !stored?.allergens.length) return [];
  const hasNewDish = MENU_COURSES.some(
    (course) => course in item && item[course] !== stored[course],
  );
  return hasNewDish
    ? [problem(null, 'allergens_kept', { value: `${item.school}, ${item.date}` })]
    : [];
}

/** Each kind's `preview(sql, entries)` and `confirm(sql, items)`. */
export const STORES = {
  menus: rowStore({
    kind: 'menus',
    table: 'menus',
    schema: menuSchema,
    match: matchMenus,
    blank: { allergens: [] },
    doubtsAbout: staleAllergens,
  }),
  directory: rowStore({
    kind: 'directory',
    table: 'directory_entries',
    schema: directoryEntrySchema,
    match: matchEntries,
  }),
  events: rowStore({
    kind: 'events',
    table: 'events',
    schema: eventSchema,
    match: matchEvents,
    blank: { allDay: false, status: 'published' },
    toRow: toEventRow,
  }),
  collections: collectionStore,
};
