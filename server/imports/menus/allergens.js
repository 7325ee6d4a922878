import { bare, vocabulary } from '../words.js';

const allergenNamed = vocabulary({
  gluten: `gluten, céréales à gluten, céréales contenant du gluten, cereals containing gluten,
    blé, seigle, orge, avoine, épeautre, wheat, rye, barley, oats`,
  crustaceans: 'crustaceans, crustacés',
  eggs: 'eggs, œufs',
  fish: 'fish, poissons',
  peanuts: 'peanuts, arachides, cacahuètes',
  soy: 'soy, soya, soybeans, soja',
  milk: 'milk, dairy, lait, lactose, produits laitiers',
  nuts: `nuts, tree nuts, almonds, hazelnuts, walnuts, fruits à coque,
    amandes, noisettes, noix, noix de cajou, pistaches`,
  celery: 'celery, céleri',
  mustard: 'mustard, moutarde',
  sesame: 'sesame, sesame seeds, graines de sésame',
  sulphites: 'sulphites, sulfites, sulphur dioxide, anhydride sulfureux',
  lupin: 'lupin',
  molluscs: 'molluscs, mollusks, mollusques',
});

const SEPARATORS = /[,;/|+&\n().]| - |\b(?:et|and)\b/i;
const NONE = /^(aucun|aucun allergene|san allergene|neant|none|no allergen)$/;
const TRACES = /^(trace (de|d|of)|peut contenir|may contain|contient|contain) /;

/** The allergens that a cell lists, and its `unknown` words. */
export function readAllergens(cell) {
  const allergens = [];
  const unknown = [];
  for (const piece of cell.replace(/["[\]]/g, '').split(SEPARATORS)) {
    const name = bare(piece).replace(TRACES, '');
    if (/^[\s*-]*$/.test(piece) || NONE.test(name)) continue;
    const found = (allergenNamed(name) ? [name] : name.split(' ')).map(allergenNamed);
    if (found.every(Boolean)) allergens.push(...new Set(found));
    else unknown.push(piece.trim());
  }
  return { allergens, unknown };
}

const MIN_GRID_COLUMNS = 3;
const UNTICKED = /^(|0|no|non|false|faux)$/i;

/**
 * Some canteens give each allergen a column to tick. This gives such a table one more column,
 * which lists each row's ticks.
 */
export function withTicksListed(table) {
  const { headers, columns, rows } = table;
  const isFree = (header) => !Object.values(columns).includes(header);
  const grid = [...headers.entries()].filter(
    ([, header]) => isFree(header) && allergenNamed(header),
  );
  if (grid.length < MIN_GRID_COLUMNS) return table;

  // A column inside the grid whose name is not known must come up as an unknown allergen.
  const [[first], [last]] = [grid[0], grid.at(-1)];
  const names = headers.slice(first, last + 1);
  const ticksOf = (cells) =>
    names.filter((name, index) => !UNTICKED.test(cells[first + index] ?? ''));
  const listHeader = `${names[0]} … ${names.at(-1)}`;
  const outsideGrid = Object.entries(columns).map(([field, header]) => [
    field,
    names.includes(header) ? null : header,
  ]);
  return {
    headers: [listHeader, ...headers],
    columns: { ...Object.fromEntries(outsideGrid), allergens: listHeader },
    rows: rows.map((row) => ({ ...row, cells: [ticksOf(row.cells).join(), ...row.cells] })),
  };
}
