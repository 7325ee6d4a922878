import { isFullNumber, isShortNumber } from './phoneNumbers.js';
import { z } from './zod.js';

// PostgreSQL refuses NUL, and half of a surrogate pair would be stored as "�".
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const text = (min, max) =>
  z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), 'badCharacter');

const blankToNull = (value) => (typeof value === 'string' && value.trim() === '' ? null : value);

/** A field that may be left out or left blank. Either way it comes out as null. */
export const optional = (schema) => z.preprocess(blankToNull, schema.nullable()).default(null);

export const id = z.guid().toLowerCase();

const isPlausibleDate = (value) => value >= '1970' && value < '2200';

/** A plain date, `YYYY-MM-DD`, which no time zone shifts. */
export const day = z.iso.date().refine(isPlausibleDate);

/** Comes out in UTC, so that two instants compare as strings. */
export const instant = z.iso
  .datetime({ offset: true })
  .refine(isPlausibleDate)
  .transform((value) => new Date(value).toISOString());

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** For an object whose `lat` and `lng` are optional: it has both or neither. */
export const wholePin = z.refine(({ lat, lng }) => (lat === null) === (lng === null), {
  path: ['lat'],
  error: 'halfPin',
});

export const position = z.int().min(0).max(1_000_000);

/** Kept as it was typed. */
export const phone = text(1, 30).refine(isFullNumber, 'phone');

/** A service's number, which may also be a short one. */
export const servicePhone = text(1, 30).refine(
  (typed) => isShortNumber(typed) || isFullNumber(typed),
  'phone',
);

function withScheme(typed) {
  const hasScheme = /^[a-z][a-z\d+-]*:/i.test(typed);
  return hasScheme ? typed.replace(/^(https?):\/*/i, '$1://') : `https://${typed}`;
}

const looksLikeEmail = (url) => /^\w+:\/\/[^/?#]*@/.test(url);

export const link = text(1, 500)
  .transform(withScheme)
  .pipe(z.httpUrl('link').refine((url) => !looksLikeEmail(url), 'link'));

/** Some of `choices`, each once, in the order of `choices`. */
export const someOf = (choices) =>
  z
    .array(z.enum(choices))
    .max(100)
    .transform((picked) => choices.filter((choice) => picked.includes(choice)));
