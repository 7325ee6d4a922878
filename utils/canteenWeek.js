import { addDays, mondayOf, weekdayOf } from '../rules/days';

const SATURDAY = 6;

/** The Monday of the week that a parent is looking for: this one, or the next at the weekend. */
export const schoolWeekOf = (today) =>
  addDays(mondayOf(today), weekdayOf(today) >= SATURDAY ? 7 : 0);

export const schoolDays = (monday) => [0, 1, 2, 3, 4].map((offset) => addDays(monday, offset));
