import { id } from './fields.js';
import { z } from './zod.js';

export const PUBLICATION_STATUSES = ['draft', 'published'];
export const MAX_ATTACHMENTS = 10;
export const MAX_ATTACHMENT_BYTES = 15 * 1024 * 1024;

export const publicationStatus = z.enum(PUBLICATION_STATUSES).default('draft');
export const attachmentIds = z.array(id).max(MAX_ATTACHMENTS).default([]);
