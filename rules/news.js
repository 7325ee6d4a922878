import { id, instant, optional, text } from './fields.js';
import { attachmentIds, publicationStatus } from './publishing.js';
import { z } from './zod.js';

export const newsSchema = z.object({
  title: text(1, 120),
  body: text(1, 20_000),
  imageId: optional(id),
  attachmentIds,
  status: publicationStatus,
  /** Left out, the item appears as soon as it is published. */
  publishedAt: optional(instant),
});
