import { day, instant, latitude, longitude, optional, text, wholePin } from './fields.js';
import { publicationStatus } from './publishing.js';
import { z } from './zod.js';

function checkDates(event, context) {
  const [start, end] = event.allDay ? ['firstDay', 'lastDay'] : ['startsAt', 'endsAt'];
  if (!event[start]) {
    context.addIssue({ code: 'custom', path: [start], message: 'required' });
  } else if (event[end] && event[end] < event[start]) {
    context.addIssue({ code: 'custom', path: [end], message: 'beforeStart' });
  }
}

/** A timed event has `startsAt` and maybe `endsAt`; an all-day one `firstDay` and maybe `lastDay`. */
export const eventSchema = z
  .object({
    title: text(1, 200),
    description: optional(text(1, 10_000)),
    category: optional(text(1, 60)),
    allDay: z.boolean().default(false),
    startsAt: optional(instant),
    endsAt: optional(instant),
    firstDay: optional(day),
    lastDay: optional(day),
    placeName: optional(text(1, 300)),
    lat: optional(latitude),
    lng: optional(longitude),
    status: publicationStatus,
  })
  .check(wholePin)
  .superRefine(checkDates);
