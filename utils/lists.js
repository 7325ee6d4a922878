export const toggled = (list, value) =>
  list.includes(value) ? list.filter((other) => other !== value) : [...list, value];

/** The values that `field` takes among `items`, each once, in alphabetical order. */
export const valuesInUse = (items = [], field) =>
  [...new Set(items.map((item) => item[field]).filter(Boolean))].sort((a, b) => a.localeCompare(b));

/** Rows for a list: each group of items, in order of first appearance, after a `{ heading }` row. */
export function underHeadings(items, headingOf) {
  const groups = new Map();
  for (const item of items) {
    const heading = headingOf(item);
    if (!groups.has(heading)) groups.set(heading, [{ id: `heading ${heading}`, heading }]);
    groups.get(heading).push(item);
  }
  return [...groups.values()].flat();
}

export function swapped(list, first, second) {
  const copy = [...list];
  [copy[first], copy[second]] = [list[second], list[first]];
  return copy;
}
