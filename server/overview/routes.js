import { DateTime } from 'luxon';
import { REPORT_CATEGORIES } from '../../rules/reports.js';
import { fold } from '../../rules/search.js';
import { village } from '../../rules/village.js';
import { countPhonesByTopic } from '../devices/queries.js';
import {
  countByMonthAndCategory,
  countEmptySearches,
  countWaiting,
  findMedianHoursToResolve,
} from './queries.js';

const MONTHS = 12;
const MAX_MISSED_SEARCHES = 20;

async function listReportsByMonth(sql, now) {
  const first = DateTime.fromJSDate(now, { zone: village.timeZone })
    .startOf('month')
    .minus({ months: MONTHS - 1 });
  const rows = await countByMonthAndCategory(sql, first.toJSDate());
  const countOf = (month, category) =>
    rows.find((row) => row.month === month && row.category === category)?.count ?? 0;

  return Array.from({ length: MONTHS }, (_, months) => {
    const month = first.plus({ months }).toFormat('yyyy-MM');
    const counts = REPORT_CATEGORIES.map((category) => [category, countOf(month, category)]);
    return { month, counts: Object.fromEntries(counts) };
  });
}

/** Spellings that differ only by case or accents count as one, shown as the commonest. */
async function listMissedSearches(sql) {
  const searches = new Map();
  for (const { query, count } of await countEmptySearches(sql)) {
    const key = fold(query);
    if (searches.has(key)) searches.get(key).count += count;
    else searches.set(key, { query, count });
  }
  return [...searches.values()].sort((a, b) => b.count - a.count).slice(0, MAX_MISSED_SEARCHES);
}

export async function overviewRoutes(app) {
  const { sql, now } = app;

  app.get('/staff/overview', async () => ({
    waiting: await countWaiting(sql),
    reportsByMonth: await listReportsByMonth(sql, now()),
    medianHoursToResolve: await findMedianHoursToResolve(sql),
    reach: await countPhonesByTopic(sql),
    missedSearches: await listMissedSearches(sql),
  }));
}
