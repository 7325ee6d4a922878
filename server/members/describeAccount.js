/** A name is a resident's own text, and a terminal would obey its control characters. */
export const describeAccount = ({ code, displayName }) =>
  `${code} ${displayName?.replace(/\p{Cc}/gu, ' ') ?? '(no name yet)'}`;
