import { randomUUID } from 'node:crypto';
import { village } from '../../rules/village.js';
import { formOf } from './client.js';

export const PIN = { lat: village.centre.lat + 0.001, lng: village.centre.lng + 0.001 };
export const ADDRESS_ONLY = { lat: '', lng: '', addressText: '3 rue du Lavoir' };

export const reportFields = (fields) => ({
  draftId: randomUUID(),
  category: 'road',
  description: 'A deep pothole by the school gate.',
  ...PIN,
  ...fields,
});

export const reportForm = (fields) => formOf(reportFields(fields));

export const createReport = (client, fields) => client.create('/reports', reportForm(fields));

export const answerReport = (staff, { id }, update) =>
  staff.create(`/staff/reports/${id}/updates`, update);

export const atOnce = (times, call) => Promise.all(Array.from({ length: times }, () => call()));

export const refusalOf = ({ status, body }) => [status, body.error?.code];

export async function countRows(sql, table) {
  const [{ count }] = await sql`select count(*) from ${sql(table)}`;
  return count;
}
