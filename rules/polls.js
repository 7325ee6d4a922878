import { id, instant, optional, text } from './fields.js';
import { z } from './zod.js';

export const MIN_OPTIONS = 2;
export const MAX_OPTIONS = 8;

function checkLabelsDiffer(options, context) {
  const seen = new Set();
  options.forEach(({ label }, index) => {
    const spelling = label.normalize().toLowerCase();
    if (spelling && seen.has(spelling)) {
      context.addIssue({ code: 'custom', path: [index, 'label'], message: 'repeated' });
    }
    seen.add(spelling);
  });
}

/** A poll with no `opensAt` opens as soon as it is saved. */
export const pollSchema = z
  .object({
    question: text(1, 300),
    options: z
      .array(z.object({ label: text(1, 120) }))
      .min(MIN_OPTIONS)
      .max(MAX_OPTIONS)
      .superRefine(checkLabelsDiffer),
    multiple: z.boolean().default(false),
    opensAt: optional(instant),
    closesAt: instant,
  })
  .refine(({ opensAt, closesAt }) => !opensAt || closesAt > opensAt, {
    path: ['closesAt'],
    error: 'beforeStart',
  });

export const voteSchema = z.object({
  optionIds: z
    .array(id)
    .min(1)
    .max(MAX_OPTIONS)
    .refine((ids) => new Set(ids).size === ids.length, 'repeated'),
});
