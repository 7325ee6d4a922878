import { directoryEntrySchema } from '../../../rules/directory.js';
import { eventSchema } from '../../../rules/events.js';
import { menuSchema } from '../../../rules/menus.js';
import { toEventRow } from '../../events/toEventRow.js';
import { collectionStore } from './collectionStore.js';
import { matchEntries, matchEvents, matchMenus } from './matching.js';
import { rowStore } from './rowStore.js';

/** Each kind's `preview(sql, entries)` and `confirm(sql, items)`. */
export const STORES = {
  menus: rowStore({
    kind: 'menus',
    table: 'menus',
    schema: menuSchema,
    match: matchMenus,
    blank: { allergens: [] },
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
