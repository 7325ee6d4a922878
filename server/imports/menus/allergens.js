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
const NONE = /^(|aucun|aucun allergene|san allergene|neant|none|no allergen)$/;
const TRACES = /^(trace (de|d|of)|peut contenir|may contain|contient|contain) /;

/** The allergens that a cell lists, and its `unknown` words. */
export function readAllergens(cell) {
  const allergens = [];
  const unknown = [];
  for (const piece of cell.replace(/["[\]]/g, '').split(SEPARATORS)) {
    const name = bare(piece).replace(TRACES, '');
    if (NONE.test(name) && !piece.includes('?')) continue;
    const found = (allergenNamed(name) ? [name] : name.split(' ')).map(allergenNamed);
    if (found.every(Boolean)) allergens.push(...new Set(found));
    else unknown.push(piece.trim());
  }
  return { allergens, unknown };
}
