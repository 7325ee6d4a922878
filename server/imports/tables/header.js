import { plain } from '../words.js';

export const HEADER_SEARCH_ROWS = 30;

/** "Nom de l'école (2)" and "NOM_ECOLE" are one name. */
const nameOf = (header) =>
  plain(header.replace(/\([^()]*\)/g, ''))
    .replace(/\b(de|du|des|d|la|le|l|of|the)\b|[ \d]/g, '')
    .replace(/s$/, '');

export const countKnown = ({ cells }, isKnown) => new Set(cells.filter(isKnown)).size;

/** The early row that names the most known columns or, failing that, the first full one. */
export function findHeader(rows, isKnown) {
  const early = rows.slice(0, HEADER_SEARCH_ROWS);
  const known = early.map((row) => countKnown(row, isKnown));
  const widths = early.map(({ cells }) => cells.filter(Boolean).length);
  const [mostKnown, widest] = [Math.max(...known), Math.max(...widths)];
  return mostKnown >= Math.min(2, widest)
    ? early[known.indexOf(mostKnown)]
    : early[widths.findIndex((width) => width > widest / 2)];
}

/** Gives a test of whether a cell is one of the usual column names, or one that was picked. */
export function knownHeaderTest(usualNames, picked) {
  const headers = [...Object.values(usualNames).join().split(','), ...Object.values(picked)];
  const names = new Set(headers.filter(Boolean).map(nameOf).filter(Boolean));
  return (cell) => cell !== '' && names.has(nameOf(cell));
}

/** A column is picked by its header, so a repeated header is numbered. */
export function distinctHeaders(cells) {
  const counts = new Map();
  return cells.map((cell) => {
    counts.set(cell, (counts.get(cell) ?? 0) + 1);
    return cell && counts.get(cell) > 1 ? `${cell} (${counts.get(cell)})` : cell;
  });
}

/** Which header feeds each field: the picked one, or else the first of the field's usual names. */
export function findColumns(headers, usualNames, picked) {
  const filled = headers.filter(Boolean);
  const headerLike = (text) =>
    filled.includes(text) ? text : filled.find((header) => text && plain(header) === plain(text));
  const taken = Object.values(picked).map(headerLike);
  const free = filled.filter((header) => !taken.includes(header));
  const byName = new Map(free.toReversed().map((header) => [nameOf(header), header]));
  const columns = {};
  for (const [field, names] of Object.entries(usualNames)) {
    const usual = names.split(',').map((name) => byName.get(nameOf(name)));
    columns[field] = (field in picked ? headerLike(picked[field]) : usual.find(Boolean)) ?? null;
  }
  return columns;
}

/** "Plat 2" carries on from "Plat 1". */
export const haveSameName = (header, other) => nameOf(header) === nameOf(other);
