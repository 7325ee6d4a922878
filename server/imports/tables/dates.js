import { Info } from 'luxon';
import { addDays } from '../../../rules/days.js';
import { day, instant } from '../../../rules/fields.js';
import { village } from '../../../rules/village.js';
import { villageDay } from '../../villageTime.js';
import { plain } from '../words.js';

const SPREADSHEET_DAY_ZERO = '1899-12-30';
const MONTH_NAMES = ['fr', 'en'].flatMap((locale) => Info.months('long', { locale }).map(plain));
// "Mar" is also a month, so it is only a weekday when three parts follow.
const WEEKDAY = /^(lun|mar|mer|jeu|ven|sam|dim|mon|tue|wed|thu|fri|sat|sun)[a-z]* (?=\w+ \w+ \w+$)/;
const TIME = /[T ]\d\d?[:h]\d\d.*$/i;

const countryPutsMonthFirst =
  new Intl.DateTimeFormat(`${village.language}-${village.country}`).formatToParts(0)[0].type ===
  'month';

const partsOf = (text) =>
  plain(text.replace(TIME, ''))
    .replace(/(\d)(er|st|nd|rd|th)\b/, '$1')
    .replace(WEEKDAY, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .split(' ');

/** "Jui" could be June or July, and is no month. */
function monthNumber(word) {
  if (/^\d+$/.test(word)) return word;
  const months = MONTH_NAMES.flatMap((name, index) => (name.startsWith(word) ? index % 12 : []));
  return new Set(months).size === 1 ? String(months[0] + 1) : '';
}

function dayOf(year, month, dayOfMonth) {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const text = [fullYear, monthNumber(month).padStart(2, '0'), dayOfMonth.padStart(2, '0')];
  return day.safeParse(text.join('-')).data ?? null;
}

function readDay(text, monthFirst) {
  if (/^[3-6]\d{4}(\.0+)?$/.test(text)) return addDays(SPREADSHEET_DAY_ZERO, Number(text));
  if (TIME.test(text) && instant.safeParse(text).success) return villageDay(text);
  const parts = partsOf(text);
  if (parts.length !== 3) return null;
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return dayOf(first, second, third);
  const startsWithMonth = /^\D/.test(first) || (monthFirst && /^\d/.test(second));
  return startsWithMonth ? dayOf(third, first, second) : dayOf(third, second, first);
}

/** A text that shows the file to put its months first, if one does. */
function monthFirstExample(asDayFirst, asMonthFirst) {
  const texts = [...asDayFirst.keys()];
  const differing = texts.filter((text) => asDayFirst.get(text) !== asMonthFirst.get(text));
  if (differing.some((text) => !asMonthFirst.get(text))) return undefined;
  // 02/03, 02/04 and 02/05 are days in a row far more often than the 2nd of three months.
  const daysOfMonth = new Set(differing.map((text) => asDayFirst.get(text)?.slice(8)));
  if (differing.length >= 3 && daysOfMonth.size === 1) return differing[0];
  return differing.find((text) => !asDayFirst.get(text));
}

/**
 * Reads a column of dates. Gives `days`, a map from each text to its day or null; or else
 * `monthFirst`, a text which shows that the file does not write dates as the village does.
 */
export function readDays(texts) {
  const distinct = [...new Set(texts)];
  const asDayFirst = new Map(distinct.map((text) => [text, readDay(text, false)]));
  const asMonthFirst = new Map(distinct.map((text) => [text, readDay(text, true)]));
  if (countryPutsMonthFirst) {
    const isDayFirst = distinct.some((text) => asDayFirst.get(text) && !asMonthFirst.get(text));
    return { days: isDayFirst ? asDayFirst : asMonthFirst };
  }
  const monthFirst = monthFirstExample(asDayFirst, asMonthFirst);
  return monthFirst ? { monthFirst } : { days: asDayFirst };
}
