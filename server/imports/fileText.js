import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';
import { refusal } from './refusals.js';

// Node 20's own decoder reads Windows-1252 as Latin-1, which loses œ, ’ and €.
globalThis.TextDecoder = TextDecoder;

const PDF_OR_PICTURE = /^(%PDF|‰PNG|ÿØÿ|GIF8|[^]{4}ftyp)/;
// No one types these: they are what an accent becomes in the wrong encoding.
const GARBLED = /\0.?\0|[\x80-\x9f\ufffd]|Ã[\xa0-\xbf]|[a-z][Ž‚Š]/g;
const NOT_PLAIN = /[^\s!-~]/g;

export const isGarbled = (text) => text.search(GARBLED) >= 0;

/** One slip among many good accents spoils a row, not the file. */
function isMostlyGarbled(text) {
  const count = (pattern) => text.match(pattern).length;
  return isGarbled(text) && count(GARBLED) > count(NOT_PLAIN) / 5;
}

export function fileText(bytes) {
  const text = ensureString(bytes);
  if (PDF_OR_PICTURE.test(text)) throw refusal('unsupported_file');
  if (isMostlyGarbled(text)) throw refusal('bad_encoding');
  if (text.trim() === '') throw refusal('empty_file');
  return text.replace(/\r*\n|\r/g, '\n');
}

export const isZip = (bytes) => bytes.toString('hex', 0, 4) === '504b0304';
export const isOldOfficeFile = (bytes) => bytes.toString('hex', 0, 4) === 'd0cf11e0';
