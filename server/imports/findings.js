import { IMPORT_SKIPS } from '../../rules/imports.js';

const MAX_QUOTED_LENGTH = 120;

const MESSAGES = {
  missing_column: ({ field }) => `No column was found for the ${field}. Pick one.`,
  missing_school: () => 'The file names no school. Choose one.',
  missing_type: () => 'The file does not say what type its entries are. Choose one.',
  month_first_dates: ({ value }) =>
    `Dates such as ${value} have the month first. Put the day first.`,
  nothing_to_import: () => 'The file has no rows, or only closed, past or cancelled ones.',
  other_sheet: ({ value }) => `The sheet "${value}" was not read. Save it as a file of its own.`,
  day_not_in_file: ({ value }) => `${value} is stored but not in the file. Cancel it if it is off.`,
  allergens_kept: ({ value }) => `${value} has new dishes but keeps its allergens. Check them.`,
  missing_value: ({ field }) => `The ${field} is empty.`,
  too_long: ({ field }) => `The ${field} is too long.`,
  bad_value: ({ field, value }) => `The ${field} cannot be "${value}".`,
  garbled_text: ({ value }) => `An accent is damaged in "${value}". Type it again.`,
  bad_date: ({ value }) => `"${value}" is not a date with its day, month and year.`,
  weekend: ({ value }) => `${value} is a Saturday or a Sunday.`,
  extra_cells: ({ value }) => `"${value}" is past the last column. Check the row's separators.`,
  unknown_type: ({ value }) => `"${value}" is not association, shop, business or health.`,
  conflicting_row: ({ value }) => `Row ${value} is about the same thing, and was kept instead.`,
  ends_before_start: ({ value }) => `"${value}" ends before it starts.`,
  unknown_time_zone: ({ value }) => `The calendar does not define the time zone "${value}".`,
  bad_event: ({ value }) => `The dates or the repeat rule of "${value}" cannot be read.`,
  unknown_allergen: ({ value }) => `"${value}" is not a known allergen, so this day is left out.`,
  unknown_course: ({ value }) => `"${value}" is not a known course, so this day is left out.`,
  unknown_meal: ({ value }) => `"${value}" is not a known meal, so this day is left out.`,
  bad_phone: ({ value }) => `"${value}" is not one phone number. The entry comes without it.`,
  bad_website: ({ value }) => `"${value}" is not a web address. The entry comes without it.`,
  bad_position: ({ value }) => `"${value}" is not a position. The entry comes without it.`,
};

export function problem(row, code, details = {}) {
  const shown = { ...details };
  if ('value' in shown) shown.value = String(shown.value ?? '').slice(0, MAX_QUOTED_LENGTH);
  return { row, code, ...shown, message: MESSAGES[code](shown) };
}

/** A schema's result without the defaults that it filled in. */
export const onlyGiven = (parsed, given) =>
  Object.fromEntries(Object.entries(parsed).filter(([field]) => given[field] !== undefined));

function codeOf({ message }) {
  if (message === 'required') return 'missing_value';
  if (message === 'weekend') return 'weekend';
  return message.startsWith('tooLong') ? 'too_long' : 'bad_value';
}

/** What reading a file turns up: usable rows, problems, and counts of what is left out on purpose. */
export class Findings {
  accepted = [];
  problems = [];
  skipped = Object.fromEntries(IMPORT_SKIPS.map((reason) => [reason, 0]));

  report(row, code, details) {
    this.problems.push(problem(row, code, details));
  }

  skip(reason, count = 1) {
    this.skipped[reason] += count;
  }

  /**
   * Keeps `fields` as `{ row, item, assumed }` if they pass `schema`, and says whether they did.
   * What the file lacks must never replace a stored value, so the schema's defaults are left out
   * of `item`, and `assumed` names the fields that were taken from `fallbacks`.
   */
  accept(row, schema, fields, fallbacks = {}) {
    const assumed = Object.keys(fallbacks).filter(
      (field) => fields[field] === undefined && fallbacks[field],
    );
    const values = { ...fields };
    for (const field of assumed) values[field] = fallbacks[field];

    const { data, error } = schema.safeParse(values);
    if (error) {
      const [issue] = error.issues;
      const [field] = issue.path;
      this.report(row, codeOf(issue), { field, value: values[field] });
      return false;
    }
    this.accepted.push({ row, item: onlyGiven(data, values), assumed });
    return true;
  }
}
