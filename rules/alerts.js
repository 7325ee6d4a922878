import { instant, someOf, text } from './fields.js';
import { z } from './zod.js';

export const TOPICS = ['roads', 'weather', 'school', 'utilities', 'events', 'general'];

/** That the expiry is still to come is for the server's clock to say. */
export const alertSchema = z.object({
  topic: z.enum(TOPICS),
  title: text(1, 60),
  body: text(1, 300),
  expiresAt: instant,
  sendPush: z.boolean().default(false),
});

const withGeneral = (topics) => (topics.includes('general') ? topics : [...topics, 'general']);

export const topicsSchema = z.object({ topics: someOf(TOPICS).transform(withGeneral) });
