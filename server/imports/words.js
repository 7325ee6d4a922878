import { fold } from '../../rules/search.js';

/** Text as it is compared, without case, accents or punctuation: "L’Épi-d'Or" is "l epi d or". */
export const plain = (text) =>
  fold(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** Plain text without its plurals, and without what is added in brackets. */
export const bare = (text) => plain(text.replace(/\([^()]*\)/g, '')).replace(/\Bs\b/g, '');

/** Turns `{ meaning: 'word, other word' }` into a function from a word to its meaning. */
export function vocabulary(wordsByMeaning) {
  const meanings = new Map();
  for (const [meaning, words] of Object.entries(wordsByMeaning)) {
    for (const word of words.split(',')) meanings.set(bare(word), meaning);
  }
  return (word) => meanings.get(bare(word));
}
