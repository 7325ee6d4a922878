import { addDays, mondayOf } from '../../rules/days.js';
import { day, optional } from '../../rules/fields.js';
import { copyWeekSchema, menuSchema, schoolName } from '../../rules/menus.js';
import { fold } from '../../rules/search.js';
import { z } from '../../rules/zod.js';
import { forResidents } from '../editing/forResidents.js';
import { addEditingRoutes } from '../editing/routes.js';
import { sharedAnswer } from '../http/sharedAnswer.js';
import { villageDay } from '../villageTime.js';
import { copyWeek, listMenusOfWeek, listMenusSince, listSchoolsSince } from './queries.js';

const RECENT_DAYS = 28;

const menuQuery = z.object({ school: optional(schoolName), week: optional(day) });

export async function menuRoutes(app) {
  const { sql, now, changes } = app;
  const today = () => villageDay(now());
  const firstRecentDay = () => addDays(mondayOf(today()), -RECENT_DAYS);

  async function loadWeek({ query: { school, week } }) {
    const menus = await listMenusOfWeek(sql, week ?? today(), school);
    const schools = await listSchoolsSince(sql, firstRecentDay());
    return { items: menus.map(forResidents), schools };
  }

  app.get(
    '/menus',
    { schema: { querystring: menuQuery } },
    sharedAnswer(app, 'menus', loadWeek, { byUrl: true }),
  );

  app.get('/staff/menus', { schema: { querystring: menuQuery } }, async ({ query }) => ({
    items: query.week
      ? await listMenusOfWeek(sql, query.week, query.school)
      : await listMenusSince(sql, firstRecentDay(), query.school),
    schools: await listSchoolsSince(sql, firstRecentDay()),
  }));

  app.post('/staff/menus/copy', { schema: { body: copyWeekSchema } }, async ({ body }) => {
    const counts = await copyWeek(sql, body);
    changes.announce('menus');
    return counts;
  });

  /** "jean moulin" must not become a second school beside "Jean Moulin". */
  async function withKnownSpelling(menu) {
    const schools = await listSchoolsSince(sql, firstRecentDay());
    return {
      ...menu,
      school: schools.find((known) => fold(known) === fold(menu.school)) ?? menu.school,
    };
  }

  addEditingRoutes(app, {
    kind: 'menus',
    table: 'menus',
    schema: menuSchema,
    toRow: withKnownSpelling,
  });
}
