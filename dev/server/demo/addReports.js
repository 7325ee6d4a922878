import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { subMinutes } from 'date-fns/subMinutes';
import { addDays } from '../../../rules/days.js';
import { villageDay } from '../../../server/villageTime.js';
import { atTime } from './calendar.js';
import {
  RECENT_REPORTS,
  RESIDENT_REPORTS,
  SAVED_REPLIES,
  USUAL_PROBLEMS,
} from './content/reports.js';
import { multipart } from './people.js';
import { pin } from './places.js';

const OLD_REPORTS = 32;

/** The remainders scatter days and pins unevenly, and alike on every run. */
function oldReport(index) {
  const [category, description, reply] = USUAL_PROBLEMS[index % USUAL_PROBLEMS.length];
  return {
    category,
    description,
    daysAgo: 28 + index * 10 + ((index * index) % 31),
    ...pin(((index * 37) % 80) - 40, ((index * 53) % 70) - 35),
    history: [['acknowledged'], ['resolved', reply]],
  };
}

async function backdate({ sql, now }, { id, number }, daysAgo) {
  const afternoon = daysAgo > 0 ? atTime(addDays(villageDay(now()), -daysAgo), '17:00') : now();
  const createdAt = subMinutes(afternoon, (number * 37) % 180);
  const hoursPerStep = daysAgo > 7 ? 22 + 24 * (number % 3) : 22;

  const updates =
    await sql`select id from report_updates where report_id = ${id} order by position`;
  let updatedAt = createdAt;
  for (const update of updates) {
    updatedAt = addHours(updatedAt, hoursPerStep);
    await sql`update report_updates set created_at = ${updatedAt} where id = ${update.id}`;
  }
  await sql`update reports set ${sql({ createdAt, updatedAt })} where id = ${id}`;
  await sql`update report_notes set created_at = ${updatedAt} where report_id = ${id}`;
}

async function addReport(app, { staff, pictures }, story) {
  const { author, daysAgo, scene, history = [], note, isWithdrawn, ...fields } = story;
  const form = multipart({ ...fields, draftId: randomUUID(), photos: pictures[scene] });
  const report = await author.post('/reports', form);

  for (const [status, message] of history) {
    await staff.post(`/staff/reports/${report.id}/updates`, { status, message });
  }
  if (note) await staff.post(`/staff/reports/${report.id}/notes`, { text: note });
  if (isWithdrawn) await author.patch(`/reports/${report.id}`, { status: 'withdrawn' });
  await backdate(app, report, daysAgo);
}

export async function addReports(app, { staff, resident, neighbours, pictures }) {
  const oldReports = Array.from({ length: OLD_REPORTS }, (_, index) => oldReport(index));
  const byNeighbours = [...oldReports, ...RECENT_REPORTS].map((story, index) => ({
    ...story,
    author: neighbours[index % neighbours.length],
  }));
  const byResident = RESIDENT_REPORTS.map((story) => ({ ...story, author: resident }));

  // Oldest first, so that their numbers follow their dates.
  const stories = [...byNeighbours, ...byResident].sort((a, b) => b.daysAgo - a.daysAgo);
  for (const story of stories) await addReport(app, { staff, pictures }, story);
  for (const text of SAVED_REPLIES) await staff.post('/staff/replies', { text });
}
