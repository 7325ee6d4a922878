export const MIN_QUERY_LENGTH = 2;

/** Text as it is compared: "Cœur de l’École" becomes "coeur de l'ecole". */
export const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[’‘ʼ`´]/g, "'");

/** What a search looks at: the title, the name and the category, which a page calls its theme. */
export const searchableText = ({ title, name, category, theme }) =>
  fold([title, name, category, theme].filter(Boolean).join(' '));

export const isSearchable = (query) => query.trim().length >= MIN_QUERY_LENGTH;

/** Gives a test of whether a `searchableText` holds every word of the query, in any order. */
export function matcher(query) {
  const words = fold(query).match(/[^\s-]+/g) ?? [query];
  return (text) => words.every((word) => text.includes(word));
}
