// What tests put on the server before the app opens.
import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { village } from '../../../rules/village';
import { createReport } from '../../support/reports';
import { itemsAt } from './clerk';
import { choose, tap, type } from './gestures';

export const LAMP = 'The lamp by the bus stop is out.';

export const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

export const addNews = (api, fields) =>
  api.staff.create('/staff/news', {
    title: 'The bell tower reopens',
    body: 'On Sunday.',
    status: 'published',
    ...fields,
  });

export const addReport = (author, fields) =>
  createReport(author, { category: 'lighting', description: LAMP, ...village.centre, ...fields });

export const addPoll = (api, fields) =>
  api.staff.create('/staff/polls', {
    question: 'Which market day?',
    options: [{ label: 'Saturday' }, { label: 'Sunday' }],
    closesAt: inHours(48),
    ...fields,
  });

export const addAlert = (api, fields) =>
  api.staff.create('/staff/alerts', {
    draftId: randomUUID(),
    topic: 'weather',
    title: 'Storm tonight',
    body: 'Stay indoors.',
    expiresAt: inHours(3),
    ...fields,
  });

export const storedReports = (api) => itemsAt(api, '/staff/reports');

export async function fillInReport() {
  await choose('Street lighting');
  await type('Description', LAMP);
  await tap('Use my position');
  await screen.findByLabelText('Map with the pin');
}
