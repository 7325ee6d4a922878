import { text } from './fields.js';
import { z } from './zod.js';

/** The code is read out over the phone, so it is taken in any case, with any spaces or dashes. */
export const memberSchema = z.object({
  code: text(1, 40).transform((typed) => typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase()),
});
