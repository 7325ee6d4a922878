import { randomUUID } from 'node:crypto';
import { addAccount } from './accounts.js';
import { alertDraft } from './alerts.js';
import { PDF } from './contentFiles.js';
import { calendarFile, textFile } from './importFiles.js';
import { CONTACT_PHONE, DEVICE, newIdea, PROFILE, SEARCH } from './personalData.js';
import { jpeg } from './pictures.js';
import { inDays, newPoll } from './polls.js';
import { PIN, reportFields } from './reports.js';

export const MONDAY = '2100-01-04';
const TUESDAY = '2100-01-05';
const PHOTO = await jpeg();
const CALENDAR = calendarFile(['SUMMARY:Glass', 'DTSTART;VALUE=DATE:21000104']);
const TABLE = textFile('Name,Date,Main', `Bakery,${MONDAY},Hake`);

const report = () => reportFields({ addressText: '3 rue Haute', contactPhone: CONTACT_PHONE });

const CONTENT = {
  alerts: alertDraft,
  collections: () => ({
    label: 'Glass',
    area: 'North',
    repeat: 'weekly',
    interval: 2,
    firstDay: MONDAY,
    lastDay: TUESDAY,
    days: [MONDAY],
    changes: [{ date: MONDAY, movedTo: TUESDAY }],
  }),
  directory: () => ({
    type: 'shop',
    name: 'Bakery',
    category: 'Food',
    description: 'Bread',
    address: '3 rue Haute',
    phone: CONTACT_PHONE,
    website: 'example.org',
    hours: 'Mornings',
    ...PIN,
  }),
  emergency: () => ({ label: 'Water', number: CONTACT_PHONE, smsOnly: false, order: 1 }),
  events: () => ({
    title: 'Fair',
    description: 'Rides',
    category: 'Fun',
    allDay: false,
    startsAt: inDays(1),
    endsAt: inDays(2),
    firstDay: MONDAY,
    lastDay: TUESDAY,
    placeName: 'Square',
    status: 'published',
    ...PIN,
  }),
  info: () => ({
    kind: 'procedure',
    theme: 'Papers',
    title: 'Passport',
    body: 'Book first.',
    steps: ['Book'],
    documents: ['Photo'],
    formUrl: 'example.org',
    attachmentIds: [],
    order: 1,
  }),
  menus: () => ({
    school: randomUUID(),
    date: MONDAY,
    starter: 'Soup',
    main: 'Hake',
    dessert: 'Pear',
    allergens: ['fish'],
  }),
  news: () => ({
    title: 'Market',
    body: 'On Saturday.',
    imageId: null,
    attachmentIds: [],
    status: 'published',
    publishedAt: inDays(-1),
  }),
  polls: () => newPoll({ multiple: true, opensAt: inDays(-1) }),
  replies: () => ({ text: 'Thank you.' }),
};

const IMPORTS = {
  menus: [TABLE, CONTENT.menus],
  directory: [TABLE, CONTENT.directory],
  events: [CALENDAR, CONTENT.events],
  collections: [CALENDAR, () => ({ date: TUESDAY, label: 'Glass', area: '', movedFrom: MONDAY })],
};
const IMPORT_CHOICES = { school: 'Moulin', type: 'shop', category: 'Fun', area: '', columns: '{}' };

const credentials = () => ({ identityToken: 'dev:visitor', nonce: 'n', authorizationCode: 'c' });

/** For each route that takes a multipart form, one that it accepts. */
export const FORMS = {
  'POST /reports': () => ({ ...report(), photos: PHOTO }),
  'PATCH /reports/:id': () => ({ ...report(), keepPhotos: '', photos: PHOTO }),
  'POST /staff/pictures': () => ({ file: PHOTO }),
  'POST /staff/attachments': () => ({ name: 'Minutes', file: PDF }),
};

/** For each route that takes JSON, a body with every field that it reads. `item` is its `:id`. */
export const BODIES = {
  'POST /auth/apple': credentials,
  'POST /auth/google': credentials,
  'PATCH /me': () => PROFILE,
  'PUT /me/topics': () => ({ topics: ['roads'] }),
  'PUT /devices': () => ({ ...DEVICE, language: 'fr' }),
  'DELETE /devices': () => ({ pushToken: DEVICE.pushToken }),
  'POST /searches': () => ({ ...SEARCH, foundHealth: false }),
  'POST /ideas': newIdea,
  'PATCH /ideas/:id': ({ item: { title, text, theme } }) => ({ title, text, theme }),
  'POST /polls/:id/votes': ({ item }) => ({ optionIds: [item.options[0].id] }),
  'PATCH /staff/ideas/:id': () => ({ version: 1, status: 'accepted', staffReply: 'Yes.' }),
  'POST /staff/reports': report,
  'POST /staff/reports/:id/updates': () => ({ draftId: '', status: 'rejected', message: 'No.' }),
  'POST /staff/reports/:id/notes': () => ({ draftId: '', text: 'Call back.' }),
  'POST /staff/members': async ({ api }) => ({ code: (await addAccount(api)).user.code }),
  'POST /staff/menus/copy': () => ({
    school: 'A',
    fromWeek: MONDAY,
    toWeek: MONDAY,
    toSchool: 'B',
  }),
  'PUT /staff/info/order': () => ({ ids: [randomUUID()] }),
  'PUT /staff/emergency/order': () => ({ ids: [randomUUID()] }),
  'PATCH /staff/town-hall': async ({ api }) => (await api.guest.get('/town-hall')).body,
};

for (const [kind, fields] of Object.entries(CONTENT)) {
  BODIES[`POST /staff/${kind}`] = () => ({ ...fields(), draftId: randomUUID() });
  BODIES[`PATCH /staff/${kind}/:id`] = () => {
    const { draftId, ...edited } = fields();
    return { ...edited, version: 1 };
  };
}
for (const [kind, [file, item]] of Object.entries(IMPORTS)) {
  FORMS[`POST /staff/imports/${kind}`] = () => ({ ...IMPORT_CHOICES, file });
  BODIES[`POST /staff/imports/${kind}/confirm`] = () => ({ items: [item()] });
}
