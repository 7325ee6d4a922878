import { latitude, link, longitude, optional, servicePhone, text, wholePin } from './fields.js';
import { z } from './zod.js';

export const DIRECTORY_TYPES = ['association', 'shop', 'business', 'health'];

export const directoryEntrySchema = z
  .object({
    type: z.enum(DIRECTORY_TYPES),
    name: text(1, 250),
    category: optional(text(1, 250)),
    description: optional(text(1, 5000)),
    address: optional(text(1, 300)),
    phone: optional(servicePhone),
    website: optional(link),
    hours: optional(text(1, 500)),
    lat: optional(latitude),
    lng: optional(longitude),
  })
  .check(wholePin);
