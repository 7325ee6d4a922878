import { subDays } from 'date-fns/subDays';
import { startRecurringJob } from '../jobs.js';
import { deleteFilesUnusedSince, markUsedFiles } from './queries.js';

export const PURGE_QUEUE = 'purge-files';
const EVERY_NIGHT = '20 2 * * *';
const KEPT_DAYS = 7;

/** The week's delay spares the files of a form that is not saved yet. */
export async function purgeUnusedFiles(sql, now) {
  await markUsedFiles(sql, now);
  await deleteFilesUnusedSince(sql, subDays(now, KEPT_DAYS));
}

export const schedulePurge = (app) =>
  startRecurringJob(app, PURGE_QUEUE, EVERY_NIGHT, () => purgeUnusedFiles(app.sql, app.now()));
