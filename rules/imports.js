export const IMPORT_KINDS = ['menus', 'directory', 'events', 'collections'];

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 20_000;

/**
 * The fields that a table's columns can feed. Menus come as a row a day (`starter` to `dessert`)
 * or as a row a dish (`dish` and `course`).
 */
export const IMPORT_FIELDS = {
  menus: [
    'date',
    'school',
    'starter',
    'main',
    'side',
    'cheese',
    'dessert',
    'dish',
    'course',
    'meal',
    'allergens',
  ],
  directory: [
    'name',
    'type',
    'category',
    'description',
    'streetNumber',
    'streetType',
    'address',
    'postcode',
    'town',
    'phone',
    'website',
    'hours',
    'lat',
    'lng',
  ],
};

/** What a preview's `skipped` counts: rows left out on purpose. */
export const IMPORT_SKIPS = [
  'closed', // a day with no lunch served
  'otherMeals', // a row about breakfast, a snack or dinner
  'repeated', // the same thing given twice
  'past', // an event or collection that is over
  'cancelled', // an event that the calendar marks as cancelled
  'private', // an event that the calendar marks as private
];

/** The codes of a preview's `problems`. In a calendar, `row` is the event's rank in the file. */
export const IMPORT_PROBLEMS = [
  // About the whole file (`row` is null).
  'missing_column', // no column feeds `field`: pick one
  'missing_school', // the file names no school: choose one
  'missing_type', // the file does not say what type its entries are: choose one
  'month_first_dates', // `value` has its month first: save dates as day/month/year
  'nothing_to_import', // every row was skipped, or there is none
  'other_sheet', // the workbook's sheet `value` was not read: save it as a file of its own
  'allergens_kept', // the menu `value` gets new dishes from a file with no allergens: check them
  'day_not_in_file', // the stored collection day `value` is not in the file: cancel it by hand if it is off
  // About one row, which is left out.
  'missing_value', // `field` is empty
  'too_long', // `field` is longer than the app allows
  'bad_value', // `field` cannot be `value`
  'garbled_text', // an accent is damaged in `value`: type it again
  'bad_date', // `value` is not a full date
  'weekend', // the menu's day `value` is a Saturday or a Sunday
  'extra_cells', // the row has more cells than the header, such as `value`
  'unknown_type', // `value` is not association, shop, business or health: choose a type for such rows
  'conflicting_row', // row `value` is about the same thing, says otherwise, and was kept
  'ends_before_start', // the event `value` ends before it starts
  'unknown_time_zone', // the calendar does not define the time zone `value`
  'bad_event', // the dates or repeat rule of the event `value` cannot be read
  // About one row of a menu, whose whole day is left out.
  'unknown_allergen', // `value` is not one of the 14 allergens
  'unknown_course', // `value` is not a starter, main, side, cheese, dessert or bread
  'unknown_meal', // `value` is not lunch or another known meal
  // About one cell. The entry is imported without it.
  'bad_phone', // `value` is not one phone number
  'bad_website', // `value` is not a web address
  'bad_position', // `value` is not a latitude and a longitude
];

/** The error codes with which a whole file is refused. */
export const IMPORT_ERRORS = [
  'too_large', // 413: over MAX_IMPORT_BYTES
  'too_many_rows', // 413: over MAX_IMPORT_ROWS rows, or dates once repeats are expanded: split the file
  'file_too_complex', // 413: a workbook or repeat rule that expands without bound: save as CSV, or simplify the rule
  'empty_file', // 400: the file holds nothing
  'old_excel_file', // 400: .xls, or a workbook with a password: save as .xlsx without one, or as CSV
  'unreadable_workbook', // 400: .ods, another zip, or a damaged .xlsx: save again as .xlsx or CSV
  'unsupported_file', // 400: a PDF, a picture or the like: ask for the spreadsheet or calendar behind it
  'bad_encoding', // 400: the accents cannot be read: save as .xlsx or "CSV UTF-8"
  'bad_quotes', // 400: a quoted CSV cell never ends, from row `fields.row`: close it, or save as .xlsx
  'not_a_table', // 400: a calendar was given where a spreadsheet is needed
  'not_a_calendar', // 400: not an iCalendar (.ics) file, or one cut short: export it again
];
