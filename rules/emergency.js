import { optional, position, servicePhone, text } from './fields.js';
import { z } from './zod.js';

export const emergencyNumberSchema = z.object({
  label: text(1, 80),
  number: servicePhone,
  smsOnly: z.boolean().default(false),
  /** Left out, the number goes last. */
  order: optional(position),
});
