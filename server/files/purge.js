import { subDays } from 'date-fns/subDays';
import { createQueue } from '../jobs.js';
import { deleteFilesUnusedSince, markUsedFiles } from './queries.js';

export const PURGE_QUEUE = 'purge-files';
const EVERY_NIGHT = '20 2 * * *';
const KEPT_DAYS = 7;

/** The week's delay spares the files of a form that is not saved yet. */
export async function purgeUnusedFiles(sql, now) {
  await markUsedFiles(sql, now);
  await deleteFilesUnusedSince(sql, subDays(now, KEPT_DAYS));
}

export async function schedulePurge({ boss, sql, now }) {
  await createQueue({ sql, boss }, PURGE_QUEUE);
  await boss.schedule(PURGE_QUEUE, EVERY_NIGHT);
  await boss.work(PURGE_QUEUE, () => purgeUnusedFiles(sql, now()));
}
