import { addDays, daysBetween, mondayOf } from '../../rules/days.js';

const atSchool = (sql, school) => (school ? sql`school = ${school}` : sql`true`);

const inWeekOf = (sql, day) => sql`date between ${mondayOf(day)} and ${addDays(mondayOf(day), 4)}`;

export const listMenusOfWeek = (sql, day, school) => sql`
  select * from menus where ${inWeekOf(sql, day)} and ${atSchool(sql, school)}
  order by date, school`;

export const listMenusSince = (sql, day, school) => sql`
  select * from menus where date >= ${day} and ${atSchool(sql, school)} order by date, school`;

export async function listSchoolsSince(sql, day) {
  const rows = await sql`select distinct school from menus where date >= ${day} order by school`;
  return rows.map(({ school }) => school);
}

/** A day that already has a menu keeps it, and counts as skipped. */
export async function copyWeek(sql, { school, fromWeek, toWeek, toSchool }) {
  const shift = daysBetween(mondayOf(fromWeek), mondayOf(toWeek));
  const [counts] = await sql`
    with originals as (
      select * from menus where ${inWeekOf(sql, fromWeek)} and school = ${school}
    ), copies as (
      insert into menus (school, date, starter, main, dessert, allergens)
      select ${toSchool ?? school}, date + ${shift}::integer, starter, main, dessert, allergens
      from originals
      on conflict (date, school) do nothing
      returning id
    )
    select count(*) as copied, (select count(*) from originals) - count(*) as skipped from copies`;
  return counts;
}
