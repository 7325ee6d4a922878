import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { village } from './village.js';

// A number pasted from a phone's contacts comes wrapped in invisible direction marks.
const SEPARATORS = /[\s.\-/()\u2010-\u2015\u200e\u200f\u202a-\u202e]/g;

const withoutSeparators = (typed) => typed.replace(SEPARATORS, '');

function parse(typed) {
  const options = { defaultCountry: village.country, extract: false };
  const number = parsePhoneNumberFromString(withoutSeparators(typed), options);
  return number?.isValid() ? number : null;
}

export const isFullNumber = (typed) => parse(typed) !== null;

/** Emergency and service numbers: 15, 3114, 116 000. */
export const isShortNumber = (typed) => /^\d{2,6}$/.test(withoutSeparators(typed));

/** What to hand to the dialler. */
export const dialable = (typed) => parse(typed)?.number ?? withoutSeparators(typed);

/** The number as the village's country writes it. */
export function readable(typed) {
  const number = parse(typed);
  if (!number) return typed;
  return number.country === village.country
    ? number.formatNational()
    : number.formatInternational();
}
