import { readFile } from 'node:fs/promises';
import helmet from '@fastify/helmet';
import { village } from '../../rules/village.js';
import { z } from '../../rules/zod.js';
import { findPublishedEvent } from '../events/queries.js';
import { idParams } from '../http/params.js';
import { presentNewsItem } from '../news/presentNews.js';
import { findVisibleNews } from '../news/queries.js';
import { LANGUAGES, textsIn } from '../texts.js';
import { findTownHall } from '../townHall/queries.js';
import { layout } from './layout.js';
import { deletionPage, eventPage, newsPage, privacyPage } from './pages.js';

const querystring = z.object({ language: z.enum(LANGUAGES).default(village.language) });

// No page runs a script, so none is allowed to.
const contentSecurityPolicy = {
  useDefaults: false,
  directives: { defaultSrc: ["'none'"], imgSrc: ["'self'"], styleSrc: ["'self'"] },
};

const gonePage = ({ t }) => ({
  title: t('errors.not_found'),
  summary: t('states.goneHint'),
  appPath: '',
});

/** What a shared link opens for someone who may not have the app. */
export async function pageRoutes(app) {
  const { sql, now, settings } = app;
  const style = await readFile(new URL('style.css', import.meta.url));
  await app.register(helmet, { contentSecurityPolicy, strictTransportSecurity: false });

  function addPage(url, describe, find) {
    app.get(url, { schema: { querystring } }, async ({ params, query: { language } }, reply) => {
      const reader = { t: textsIn(language), language, publicUrl: settings.publicUrl };
      const isCutShort = 'id' in params && !idParams.safeParse(params).success;
      const subject = !isCutShort && (await find(params));
      reply.code(subject ? 200 : 404).type('text/html; charset=utf-8');
      return layout(reader, subject ? describe(reader, subject) : gonePage(reader));
    });
  }

  addPage('/pages/news/:id', newsPage, async ({ id }) => {
    const row = await findVisibleNews(sql, now(), id);
    return row && presentNewsItem(sql, row);
  });
  addPage('/pages/events/:id', eventPage, ({ id }) => findPublishedEvent(sql, id));
  addPage('/pages/privacy', privacyPage, () => findTownHall(sql));
  addPage('/pages/delete-account', deletionPage, () => findTownHall(sql));

  app.get('/pages/style.css', (request, reply) =>
    reply.type('text/css').header('cache-control', 'public, max-age=3600').send(style),
  );
}
