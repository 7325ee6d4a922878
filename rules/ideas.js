import { optional, text } from './fields.js';
import { z } from './zod.js';

export const IDEA_THEMES = ['environment', 'mobility', 'culture', 'youth', 'facilities', 'other'];
export const IDEA_STATUSES = ['submitted', 'under_review', 'accepted', 'declined'];

export const ideaSchema = z.object({
  title: text(5, 100),
  text: text(20, 2000),
  theme: z.enum(IDEA_THEMES),
});

export const ideaAnswerSchema = z.object({
  status: z.enum(IDEA_STATUSES),
  staffReply: optional(text(1, 2000)),
});

/** Once staff have moved or answered an idea, deleting it only removes its author. */
export const isIdeaHandled = ({ status, staffReply }) =>
  status !== 'submitted' || Boolean(staffReply);
