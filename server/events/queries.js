export const listUpcomingEvents = (sql, now) => sql`
  select * from events where status = 'published' and upcoming_until >= ${now}
  order by starts_at, id`;

export async function findPublishedEvent(sql, id) {
  const [event] = await sql`select * from events where status = 'published' and id = ${id}`;
  return event;
}

/** Upcoming events, soonest first, then past ones, latest first. */
export const listAllEvents = (sql, now) => sql`
  select * from events
  order by case when upcoming_until >= ${now} then starts_at end nulls last, starts_at desc, id`;
