import { findPhoneNumbersInText } from 'libphonenumber-js/min';
import { village } from '../rules/village';

// An address ends before the punctuation of the sentence around it.
const WEB_ADDRESS = /\b(?:https?:\/\/|www\.)[^\s<>«»"]*[^\s<>«»".,;:!?)\]]/gi;
// These two start a word, or "médiathèque.fr" would lead to "que.fr".
const BARE_ADDRESS =
  /(?<![^\s(«"])(?:[a-z\d-]+\.)+(?:fr|com|org|net|eu)(?![\wÀ-ÿ@-]|\.\w)(?:\/[^\s<>«»"]*[^\s<>«»".,;:!?)\]])?/gi;
const EMAIL_ADDRESS = /(?<![\wÀ-ÿ.+-])[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g;

const digitCount = (text) => text.replace(/\D/g, '').length;
const withScheme = (address) => (/^https?:/i.test(address) ? address : `https://${address}`);

const matchesOf = (text, pattern, toUrl) =>
  [...text.matchAll(pattern)].map(({ 0: found, index }) => ({
    start: index,
    end: index + found.length,
    url: toUrl(found),
  }));

const phonesIn = (text) =>
  findPhoneNumbersInText(text, village.country).flatMap(({ startsAt, endsAt, number }) => {
    const phone = text.slice(startsAt, endsAt);
    // The library supplies a missing leading zero, which would make "125 000 000 €" a number.
    const isWhole = digitCount(phone) >= digitCount(number.formatNational());
    return isWhole ? { start: startsAt, end: endsAt, phone } : [];
  });

/** Cuts a text into parts: plain `{ text }`, `{ text, url }` and `{ text, phone }`. */
export function linkify(text) {
  const links = [
    ...matchesOf(text, WEB_ADDRESS, withScheme),
    ...matchesOf(text, BARE_ADDRESS, withScheme),
    ...matchesOf(text, EMAIL_ADDRESS, (found) => `mailto:${found}`),
    ...phonesIn(text),
  ].sort((a, b) => a.start - b.start);

  const parts = [];
  let position = 0;
  for (const { start, end, ...target } of links) {
    if (start < position) continue;
    parts.push({ text: text.slice(position, start) }, { text: text.slice(start, end), ...target });
    position = end;
  }
  return [...parts, { text: text.slice(position) }].filter((part) => part.text !== '');
}
