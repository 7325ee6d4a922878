// Arithmetic on plain `YYYY-MM-DD` days. It runs in UTC, where every day has 24 hours.

const DAY_MS = 24 * 60 * 60 * 1000;

export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 1 for Monday, 7 for Sunday. */
export const weekdayOf = (day) => new Date(day).getUTCDay() || 7;

export const mondayOf = (day) => addDays(day, 1 - weekdayOf(day));
