import { MAX_IMPORT_ROWS } from '../../rules/imports.js';
import { ApiError } from '../http/errors.js';

const REFUSALS = {
  too_many_rows: [413, `A file may hold at most ${MAX_IMPORT_ROWS} rows or dates. Split it.`],
  file_too_complex: [
    413,
    'The file expands without bound. Save the table as CSV, or simplify the repeat rule.',
  ],
  empty_file: [400, 'The file holds nothing.'],
  old_excel_file: [400, 'This is an .xls file or has a password. Save it as plain .xlsx or CSV.'],
  unreadable_workbook: [400, 'This is not a whole .xlsx workbook. Save it as .xlsx or CSV.'],
  unsupported_file: [400, 'This is a PDF or a picture. Use the file that it was made from.'],
  bad_encoding: [400, 'The accents cannot be read. Save the file as .xlsx or in UTF-8.'],
  bad_quotes: [400, 'A quoted cell never ends. Close its quote, or save the file as .xlsx.'],
  not_a_table: [400, 'This is a calendar. Choose a CSV or .xlsx file.'],
  not_a_calendar: [400, 'This is not a whole iCalendar file. Export the calendar again as .ics.'],
};

/** The error with which a whole file is refused. */
export function refusal(code, fields) {
  const [statusCode, message] = REFUSALS[code];
  return new ApiError(statusCode, code, message, fields);
}
