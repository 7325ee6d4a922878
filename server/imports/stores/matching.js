import { listEntries } from '../../directory/queries.js';
import { identityMap } from '../identity.js';
import { plain } from '../words.js';
import { listEventsStarting, listMenusOn, listSchools } from './queries.js';

// Each function gives `{ item, stored }` for every item: the stored row that it replaces, if any.

function matchByIdentity(kind, items, rows) {
  const known = identityMap(kind);
  for (const row of rows) known.findOrAdd(row, row);
  const unclaimed = new Set(rows);
  return items.map((item) => {
    const stored = known.find(item);
    return unclaimed.delete(stored) ? { item, stored } : { item };
  });
}

/** A school keeps its first spelling, so that "ECOLE PREVERT" does not become a second school. */
export async function matchMenus(sql, items) {
  const rows = await listMenusOn(sql, [...new Set(items.map(({ date }) => date))]);
  const schools = new Set([...(await listSchools(sql)), ...items].map(({ school }) => school));
  const spellings = new Map([...schools].reverse().map((school) => [plain(school), school]));
  return matchByIdentity('menus', items, rows).map(({ item, stored }) => ({
    item: { ...item, school: stored?.school ?? spellings.get(plain(item.school)) },
    stored,
  }));
}

export async function matchEvents(sql, items) {
  const days = items.flatMap(({ firstDay }) => firstDay ?? []);
  const instants = items.flatMap(({ startsAt }) => startsAt ?? []);
  return matchByIdentity('events', items, await listEventsStarting(sql, { days, instants }));
}

const hasPin = ({ lat }) => typeof lat === 'number';
const isPartOf = (address, other) => ` ${plain(other)} `.includes(` ${plain(address)} `);

/** "3 rue Haute" may be "3 rue Haute, 14000 Caen", and an entry with no place may be anywhere. */
function mayBeSamePlace(a, b) {
  if (!a.address || !b.address) return !hasPin(a) || !hasPin(b);
  return isPartOf(a.address, b.address) || isPartOf(b.address, a.address);
}

/** An entry also replaces the only stored one of its name, unless they are in different places. */
export async function matchEntries(sql, items) {
  const rows = await listEntries(sql);
  const matches = matchByIdentity('directory', items, rows);
  const claimed = new Set(matches.map(({ stored }) => stored));
  const onlyOneNamed = new Map();
  for (const row of rows) {
    const name = plain(row.name);
    onlyOneNamed.set(name, onlyOneNamed.has(name) ? null : row);
  }
  for (const match of matches.filter(({ stored }) => !stored)) {
    const namesake = onlyOneNamed.get(plain(match.item.name));
    if (namesake && !claimed.has(namesake) && mayBeSamePlace(namesake, match.item)) {
      match.stored = namesake;
      claimed.add(namesake);
    }
  }
  return matches;
}
