import { MAX_IMPORT_ROWS } from '../../../rules/imports.js';
import { fileText, isOldOfficeFile, isZip } from '../fileText.js';
import { refusal } from '../refusals.js';
import { countKnown, distinctHeaders, findColumns, findHeader, knownHeaderTest } from './header.js';
import { readCsv } from './readCsv.js';
import { readWorkbook } from './readWorkbook.js';

const MAX_COLUMNS = 500;
const STANDS_FOR_NOTHING = /^([-–—/]+|#?n\/a|null)$/i;

function cellText(cell) {
  if (cell === null || cell === '') return '';
  if (cell instanceof Date) return String(cell.toJSON()).slice(0, 10);
  const text = String(cell)
    .normalize()
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/^(\d+)\.0$/, '$1');
  return STANDS_FOR_NOTHING.test(text) ? '' : text;
}

/** The rows that hold something, numbered as a spreadsheet shows them. */
function filledRows(data) {
  const rows = [];
  for (const [index, values] of data.entries()) {
    const cells = values.map(cellText);
    if (cells.some(Boolean)) rows.push({ row: index + 1, cells });
    if (rows.length > 2 * MAX_IMPORT_ROWS) throw refusal('too_many_rows');
  }
  return rows;
}

async function readSheets(bytes, isKnown) {
  if (isOldOfficeFile(bytes)) throw refusal('old_excel_file');
  const sheets = isZip(bytes)
    ? await readWorkbook(bytes)
    : [{ data: readCsv(fileText(bytes), isKnown) }];
  return sheets.flatMap(({ sheet: name, data }) => {
    const rows = filledRows(data);
    const header = findHeader(rows, isKnown);
    return header ? { name, rows, header, known: countKnown(header, isKnown) } : [];
  });
}

const isSum = ([first, ...others]) =>
  /^total$/i.test(first) && others.every((cell) => /^[\d., -]*$/.test(cell));

function rowsUnder(header, rows) {
  const repeatsHeader = (cells) => header.cells.every((cell, index) => cell === cells[index]);
  const body = rows.filter(({ row, cells }) => row > header.row && !repeatsHeader(cells));
  if (body.length > 0 && isSum(body.at(-1).cells)) body.pop();
  if (body.length > MAX_IMPORT_ROWS) throw refusal('too_many_rows');
  return body.map((row) => ({ ...row, extra: row.cells.slice(header.cells.length).find(Boolean) }));
}

/**
 * Reads a CSV or .xlsx file as `{ headers, columns, rows }`. A row is `{ row, cells, extra }`,
 * where `extra` is a cell past the last column, the sign that the others may have shifted.
 */
export async function readTable(bytes, usualNames, picked, findings) {
  const sheets = await readSheets(bytes, knownHeaderTest(usualNames, picked));
  if (sheets.length === 0) throw refusal('empty_file');
  const [{ header, rows }, ...others] = sheets.toSorted((a, b) => b.known - a.known);
  for (const { name, known } of others) {
    if (known > 0) findings.report(null, 'other_sheet', { value: name });
  }

  if (header.cells.filter(Boolean).length > MAX_COLUMNS) throw refusal('file_too_complex');
  const headers = distinctHeaders(header.cells);
  const columns = findColumns(headers, usualNames, picked);
  return { headers, columns, rows: rowsUnder(header, rows) };
}

/**
 * A table's rows by field. A field with no column is undefined, and an empty cell is ''.
 * `alsoFeeds(field, header)` says which unused columns add their text to a field.
 */
export function recordsOf({ headers, columns, rows }, alsoFeeds) {
  const used = Object.values(columns);
  const unused = headers.filter((header) => header && !used.includes(header));
  const sources = Object.entries(columns)
    .filter(([, header]) => header)
    .map(([field, header]) => {
      const feeding = [header, ...unused.filter((other) => alsoFeeds(field, other))];
      return [field, feeding.map((name) => headers.indexOf(name))];
    });
  return rows.map(({ row, cells, extra }) => {
    const record = { row, extra };
    for (const [field, indexes] of sources) {
      record[field] = indexes.flatMap((index) => cells[index] || []).join(', ');
    }
    return record;
  });
}
