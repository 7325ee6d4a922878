import { villageDay } from '../../../server/villageTime.js';
import { ASSOCIATIONS } from './content/associations.js';
import { collectionsAfter } from './content/collections.js';
import { EMERGENCY_NUMBERS, TOWN_HALL } from './content/contacts.js';
import { eventsAfter } from './content/events.js';
import { HEALTH_CONTACTS } from './content/health.js';
import { menusAround } from './content/menus.js';
import { PRACTICAL_PAGES, PROCEDURES } from './content/pages.js';
import { BUSINESSES, SHOPS } from './content/trades.js';

export async function addContent(app, { staff }) {
  const today = villageDay(app.now());

  async function addAll(kind, items, sharedFields) {
    for (const item of items) await staff.post(`/staff/${kind}`, { ...item, ...sharedFields });
  }

  await addAll('events', eventsAfter(today), { status: 'published' });
  await addAll('info', PROCEDURES, { kind: 'procedure' });
  await addAll('info', PRACTICAL_PAGES, { kind: 'practical' });
  await addAll('menus', menusAround(today));
  await addAll('directory', ASSOCIATIONS, { type: 'association' });
  await addAll('directory', SHOPS, { type: 'shop' });
  await addAll('directory', BUSINESSES, { type: 'business' });
  await addAll('directory', HEALTH_CONTACTS, { type: 'health' });
  await addAll('emergency', EMERGENCY_NUMBERS);
  await addAll('collections', collectionsAfter(today));

  const { version } = await staff.get('/staff/town-hall');
  await staff.patch('/staff/town-hall', { ...TOWN_HALL, version });
}
