import { text } from '../../rules/fields.js';
import { matcher, MIN_QUERY_LENGTH, searchableText } from '../../rules/search.js';
import { z } from '../../rules/zod.js';
import { listHealthEntries } from '../directory/queries.js';
import { allowGuest } from '../http/guards.js';
import { insertSearch } from './queries.js';

// A full village hall shares one address.
const SEARCHES_A_MINUTE = 600;

const searchBody = z.object({
  query: text(MIN_QUERY_LENGTH, 200),
  section: text(1, 30),
  resultCount: z.int32().min(0),
  foundHealth: z.boolean().default(false),
});

/** The phone's word is not enough: its saved directory may be out of date. */
async function isAboutHealth(sql, { query, section, foundHealth }) {
  if (section === 'health' || foundHealth) return true;
  const entries = await listHealthEntries(sql);
  return entries.map(searchableText).some(matcher(query));
}

export async function searchRoutes(app) {
  const { sql, now } = app;
  const options = {
    onRequest: allowGuest,
    schema: { body: searchBody },
    config: { rateLimit: { max: SEARCHES_A_MINUTE } },
  };

  app.post('/searches', options, async ({ body, user }, reply) => {
    const { query, section, resultCount } = body;
    const isAnonymous = !user || (await isAboutHealth(sql, body));
    const userId = isAnonymous ? null : user.id;
    await insertSearch(sql, { userId, query, section, resultCount, createdAt: now() });
    reply.code(204);
  });
}
