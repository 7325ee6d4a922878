import { readDays } from '../tables/dates.js';
import { haveSameName } from '../tables/header.js';
import { readTable, recordsOf } from '../tables/readTable.js';
import { plain } from '../words.js';
import { withTicksListed } from './allergens.js';
import { COURSES, readLunch } from './readLunch.js';
import { mealNamed, MENU_COLUMNS, namesAllergens } from './words.js';

const hasRowPerDay = (columns) => COURSES.some((course) => course !== 'main' && columns[course]);

/** "Plat" is the main course beside other courses, and any dish beside a column of courses. */
function settleColumns({ headers, columns }, picked) {
  const settled = { ...columns };
  if (!('allergens' in picked)) settled.allergens ??= headers.find(namesAllergens) ?? null;
  if (hasRowPerDay(columns) || (columns.main && !columns.course)) {
    return { ...settled, main: columns.main ?? columns.dish, dish: null, course: null };
  }
  return { ...settled, main: null, dish: columns.dish ?? columns.main };
}

function missingColumns(columns) {
  const needed = columns.dish || columns.course ? ['date', 'dish', 'course'] : ['date', 'main'];
  return needed.filter((field) => !columns[field]);
}

/** With a row a dish, a day's date is often written once, in a cell merged over its rows. */
function fillMergedCells(records) {
  for (const [index, record] of records.entries()) {
    const above = records[index - 1];
    if (record.date || above?.row !== record.row - 1) continue;
    for (const field of ['date', 'school', 'meal']) record[field] ||= above[field];
  }
}

function groupLunches(records, { days, columns, defaultSchool }, findings) {
  const lunches = new Map();
  for (const record of records) {
    const date = days.get(record.date);
    const school = record.school?.replace(/\s+/g, ' ') || defaultSchool;
    if (record.meal && mealNamed(record.meal) === 'other') {
      findings.skip('otherMeals');
    } else if (record.date && !date) {
      findings.report(record.row, 'bad_date', { field: 'date', value: record.date });
    } else if (!date || !school) {
      findings.report(record.row, 'missing_value', { field: date ? 'school' : 'date' });
    } else {
      const key = hasRowPerDay(columns) ? record.row : `${date} ${plain(school)}`;
      if (!lunches.has(key)) lunches.set(key, { school, date, records: [] });
      lunches.get(key).records.push(record);
    }
  }
  return lunches.values();
}

function readRows(table, defaultSchool, findings) {
  const { columns } = table;
  const missing = missingColumns(columns);
  const lacksSchool = !columns.school && !defaultSchool;
  for (const field of missing) findings.report(null, 'missing_column', { field });
  if (lacksSchool) findings.report(null, 'missing_school');
  if (missing.length > 0 || lacksSchool) return;

  const alsoFeeds = (field, header) =>
    field === 'allergens'
      ? namesAllergens(header)
      : COURSES.includes(field) && haveSameName(header, columns[field]);
  const records = recordsOf(table, alsoFeeds);
  if (columns.dish) fillMergedCells(records);
  const { days, monthFirst } = readDays(records.map(({ date }) => date));
  if (monthFirst) return findings.report(null, 'month_first_dates', { value: monthFirst });

  for (const lunch of groupLunches(records, { days, columns, defaultSchool }, findings)) {
    readLunch(lunch, columns, findings);
  }
}

export async function readMenus(bytes, { school, columns: picked = {} }, findings) {
  const found = withTicksListed(await readTable(bytes, MENU_COLUMNS, picked, findings));
  const table = { ...found, columns: settleColumns(found, picked) };
  readRows(table, school, findings);
  return table;
}
