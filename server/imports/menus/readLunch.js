import { menuSchema } from '../../../rules/menus.js';
import { readAllergens } from './allergens.js';
import { courseNamed, mealNamed, meansClosed } from './words.js';

export const COURSES = ['starter', 'main', 'side', 'cheese', 'dessert'];

function dishesOf(record) {
  const dishes =
    record.dish === undefined
      ? COURSES.map((course) => ({ course, name: record[course] }))
      : [{ course: courseNamed(record.course), name: record.dish }];
  return dishes.filter(({ name }) => name);
}

function isClosed(dishes) {
  const mains = dishes.filter(({ course }) => course === 'main');
  return (mains.length > 0 ? mains : dishes).every(({ name }) => meansClosed(name));
}

/** Why a row cannot be trusted, as a problem's code and details. */
function faultOf({ extra, meal, dish, course }, unknownAllergens) {
  if (extra) return ['extra_cells', { value: extra }];
  if (meal && !mealNamed(meal)) return ['unknown_meal', { field: 'meal', value: meal }];
  if (dish && !course) return ['missing_value', { field: 'course' }];
  if (dish && !courseNamed(course)) return ['unknown_course', { field: 'course', value: course }];
  if (unknownAllergens.length === 0) return null;
  return ['unknown_allergen', { field: 'allergens', value: unknownAllergens.join(', ') }];
}

function served(dishes, ...courses) {
  const inOrder = courses.flatMap((wanted) => dishes.filter(({ course }) => course === wanted));
  return [...new Set(inOrder.map(({ name }) => name.replace(/\s+/g, ' ')))].join(', ');
}

/**
 * Makes one menu of the rows of one lunch. A fault in any row leaves the whole lunch out, since
 * a menu that lacked a dish or an allergen would look complete to a parent.
 */
export function readLunch({ school, date, records }, columns, findings) {
  const dishes = records.flatMap(dishesOf);
  if (isClosed(dishes)) return findings.skip('closed');

  const allergens = new Set();
  let isWhole = true;
  for (const record of records) {
    const listed = readAllergens(record.allergens ?? '');
    listed.allergens.forEach((allergen) => allergens.add(allergen));
    const fault = faultOf(record, listed.unknown);
    if (fault) {
      findings.report(record.row, ...fault);
      isWhole = false;
    }
  }
  if (!isWhole) return;

  const hasColumn = (...courses) => columns.dish || courses.some((course) => columns[course]);
  findings.accept(records[0].row, menuSchema, {
    school,
    date,
    main: served(dishes, 'main', 'side'),
    ...(hasColumn('starter') && { starter: served(dishes, 'starter') }),
    ...(hasColumn('cheese', 'dessert') && { dessert: served(dishes, 'cheese', 'dessert') }),
    ...(columns.allergens && { allergens: [...allergens] }),
  });
}
