import { z } from '../rules/zod';

const string = z.string();
const strings = z.array(string);
const day = z.iso.date();
const instant = z.iso.datetime();
const listOf = (fields) => z.object({ items: z.array(z.object(fields)) });
const collections = z.array(z.object({ date: day, label: string }));
const attachments = z.array(z.object({ name: string, url: string }));

// The only answers that reach the phone's disk, each with the fields that its screens rely on.
const SHAPES = {
  '/alerts/active': listOf({ id: string, title: string, sentAt: instant, expiresAt: instant }),
  '/collections': z.object({ items: collections, calledOff: collections }),
  '/directory': listOf({ id: string, type: string, name: string }),
  '/emergency': listOf({ id: string, label: string, number: string }),
  '/events': listOf({ id: string, title: string, startsAt: instant, upcomingUntil: instant }),
  '/info': listOf({
    id: string,
    title: string,
    body: string,
    steps: strings,
    documents: strings,
    attachments,
  }),
  '/me/ideas': listOf({ id: string, title: string, status: string, createdAt: instant }),
  '/me/reports': listOf({
    id: string,
    status: string,
    createdAt: instant,
    photos: z.array(z.object({ url: string })),
    updates: z.array(z.object({ createdAt: instant })),
  }),
  '/menus': listOf({ school: string, date: day, allergens: strings }).extend({ schools: strings }),
  '/news': listOf({ id: string, title: string, body: string, publishedAt: instant, attachments }),
  '/town-hall': z.object({ phone: string.nullable(), hours: string.nullable() }),
};

/** The shape of a path's answer, or nothing when that answer is not one to save. */
export const savedShapeOf = (path) =>
  path.includes('cursor=') ? undefined : SHAPES[path.split('?')[0]];
