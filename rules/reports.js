import { latitude, longitude, optional, phone, text, wholePin } from './fields.js';
import { isInsideVillage } from './village.js';
import { z } from './zod.js';

export const REPORT_CATEGORIES = ['road', 'animal', 'object', 'lighting', 'waste', 'other'];
export const OPEN_STATUSES = ['new', 'acknowledged', 'in_progress'];
export const REPORT_STATUSES = [...OPEN_STATUSES, 'resolved', 'rejected', 'withdrawn'];
export const MAX_PHOTOS = 3;

const STAFF_TRANSITIONS = {
  new: ['acknowledged', 'in_progress', 'rejected'],
  acknowledged: ['in_progress', 'resolved'],
  in_progress: ['resolved'],
};

/** Where staff may take a report from `status`. Only its author withdraws it, while it is new. */
export const nextStatuses = (status) => STAFF_TRANSITIONS[status] ?? [];

export const isFinal = (status) => !OPEN_STATUSES.includes(status);

/** Once staff have moved or answered a report, deleting it only removes its author. */
export const isHandled = ({ status, updates }) =>
  !['new', 'withdrawn'].includes(status) || updates.some(({ message }) => message !== null);

const PLACE_FIELDS = ['lat', 'lng', 'addressText'];

// Lets a form show the place's problem at the same time as those of its other fields.
const isPlaceReadable = ({ issues }) =>
  issues.every(({ path = [] }) => path.length > 0 && !PLACE_FIELDS.includes(path[0]));

const placeProblem = (error) => ({ path: ['lat'], error, when: isPlaceReadable });

/** A report's place is a pin, a typed address, or both. */
export const reportSchema = z
  .object({
    category: z.enum(REPORT_CATEGORIES),
    description: text(10, 1000),
    lat: optional(latitude),
    lng: optional(longitude),
    addressText: optional(text(1, 300)),
    contactPhone: optional(phone),
  })
  .check(wholePin)
  .refine(
    ({ lat, addressText }) => lat !== null || addressText !== null,
    placeProblem('placeRequired'),
  )
  .refine(
    (place) => place.lat === null || place.lng === null || isInsideVillage(place),
    placeProblem('outsideVillage'),
  );

/** A change of status, a reply to the author, or both. A rejection gives its reason. */
export const reportUpdateSchema = z
  .object({ status: optional(z.enum(REPORT_STATUSES)), message: optional(text(1, 2000)) })
  .refine(({ status, message }) => message !== null || (status !== null && status !== 'rejected'), {
    path: ['message'],
    error: 'required',
  });

export const noteSchema = z.object({ text: text(1, 2000) });

export const savedReplySchema = z.object({ text: text(1, 2000) });
