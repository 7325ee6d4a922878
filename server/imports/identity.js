import { plain } from './words.js';

/** Four decimals of a degree are about ten metres. */
function entryKeys({ name, address, lat, lng }) {
  const places = [];
  if (address) places.push(plain(address));
  if (typeof lat === 'number') places.push(`${lat.toFixed(4)},${lng.toFixed(4)}`);
  return (places.length > 0 ? places : ['']).map((place) => `${plain(name)}|${place}`);
}

/** A calendar knows no fractions of a second. */
function eventKeys({ title, allDay, firstDay, startsAt }) {
  const start = allDay ? firstDay : Math.floor(new Date(startsAt) / 1000);
  return [`${plain(title) || title}|${start}`];
}

export const collectionKey = ({ label, area }) => `${plain(label) || label}|${plain(area ?? '')}`;

/** What each kind of item is known by. Two items that share any key are the same thing. */
const KEYS_OF = {
  menus: ({ school, date }) => [`${plain(school)}|${date}`],
  directory: entryKeys,
  events: eventKeys,
  collections: (item) => [`${collectionKey(item)}|${item.date}`],
};

/** Finds values by the identity of the item that each was added under. */
export function identityMap(kind) {
  const values = new Map();
  const firstUnder = (keys) => values.get(keys.find((key) => values.has(key)));
  return {
    find: (item) => firstUnder(KEYS_OF[kind](item)),
    /** Adds `value`, unless the same thing is there already, which it then gives. */
    findOrAdd(item, value) {
      const keys = KEYS_OF[kind](item);
      const found = firstUnder(keys);
      if (!found) keys.forEach((key) => values.set(key, value));
      return found;
    },
  };
}

export function withoutRepeats(kind, items) {
  const seen = identityMap(kind);
  return items.filter((item) => !seen.findOrAdd(item, item));
}
