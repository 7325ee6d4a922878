import Papa from 'papaparse';
import { refusal } from '../refusals.js';
import { findHeader, HEADER_SEARCH_ROWS } from './header.js';

/** A title above the header has no separator, so the parser is asked about the header alone. */
function separatorOf(text, isKnown) {
  const lines = text.split(/\n+/, HEADER_SEARCH_ROWS).map((line) => {
    const { data, meta } = Papa.parse(line);
    return { cells: data[0] ?? [], separator: meta.delimiter };
  });
  return findHeader(lines, isKnown)?.separator;
}

export function readCsv(text, isKnown) {
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) throw refusal('not_a_table');
  const { data, errors } = Papa.parse(text, { delimiter: separatorOf(text, isKnown) });
  const badQuote = errors.find(({ type }) => type === 'Quotes');
  if (badQuote) throw refusal('bad_quotes', { row: String(badQuote.row + 1) });
  return data;
}
