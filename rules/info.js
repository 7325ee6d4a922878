import { link, optional, position, text } from './fields.js';
import { attachmentIds } from './publishing.js';
import { z } from './zod.js';

export const INFO_KINDS = ['practical', 'procedure'];

export const infoPageSchema = z.object({
  kind: z.enum(INFO_KINDS),
  theme: text(1, 60),
  title: text(1, 120),
  body: text(1, 20_000),
  steps: z.array(text(1, 1000)).max(30).default([]),
  documents: z.array(text(1, 200)).max(30).default([]),
  formUrl: optional(link),
  attachmentIds,
  /** Left out, the page goes last. */
  order: optional(position),
});
