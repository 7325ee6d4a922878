// What the town hall has published before the app opens.
import { inHours } from './scenes';

export const addEvent = (api, fields) =>
  api.staff.create('/staff/events', {
    title: 'Summer fête',
    startsAt: inHours(48),
    status: 'published',
    ...fields,
  });

export const addPage = (api, fields) =>
  api.staff.create('/staff/info', {
    kind: 'procedure',
    theme: 'Identity',
    title: 'Renew a passport',
    body: 'Book a visit first.',
    ...fields,
  });

export const addEntry = (api, fields) =>
  api.staff.create('/staff/directory', { type: 'shop', name: 'Au Cœur du Pain', ...fields });

/** 4 March 2030 is a Monday. */
export const addMenu = (api, fields) =>
  api.staff.create('/staff/menus', {
    school: 'Les Tilleuls',
    date: '2030-03-04',
    main: 'Lentil pie',
    ...fields,
  });

/** Collected on Tuesday 5 and Tuesday 12 March 2030. */
export const addCollection = (api, fields) =>
  api.staff.create('/staff/collections', {
    label: 'Recycling',
    repeat: 'weekly',
    firstDay: '2030-03-05',
    lastDay: '2030-03-12',
    ...fields,
  });

export async function setTownHall(api, fields) {
  const { version } = (await api.staff.get('/staff/town-hall')).body;
  await api.staff.patch('/staff/town-hall', { version, ...fields });
}
