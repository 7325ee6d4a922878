import { optional } from '../../rules/fields.js';
import { IDEA_STATUSES, ideaAnswerSchema, ideaSchema, isIdeaHandled } from '../../rules/ideas.js';
import { z } from '../../rules/zod.js';
import { editConflict, parseEdited } from '../editing/edits.js';
import { deleteRow } from '../editing/queries.js';
import { conflict, orNotFound } from '../http/errors.js';
import { requireUser } from '../http/guards.js';
import { pageQuery } from '../http/paging.js';
import { byId, idParams } from '../http/params.js';
import { notifyAuthor } from '../push/personal.js';
import {
  draftBody,
  findByDraft,
  findOwnRow,
  lockOwnRow,
  lockRow,
  submitOnce,
} from '../submissions.js';
import {
  findIdeaWithAuthor,
  insertIdea,
  pageIdeaInbox,
  pageOwnIdeas,
  updateIdea,
} from './queries.js';

const editById = { schema: { params: idParams, body: z.looseObject({}) } };
const inboxQuery = pageQuery.extend({ status: optional(z.enum(IDEA_STATUSES)) });

function presentIdea({ id, userId, draftId, title, text, theme, status, staffReply, createdAt }) {
  return { id, userId, draftId, title, text, theme, status, staffReply, createdAt };
}

const presentToStaff = (row) => ({
  ...presentIdea(row),
  version: row.version,
  author: row.author,
});

async function authorRoutes(app) {
  app.addHook('onRequest', requireUser);

  app.get('/me/ideas', { schema: { querystring: pageQuery } }, async ({ user, query }) => {
    const { items, nextCursor } = await pageOwnIdeas(app.sql, user, query.cursor);
    return { items: items.map(presentIdea), nextCursor };
  });

  app.get('/ideas/:id', byId, async ({ user, params }) =>
    presentIdea(orNotFound(await findOwnRow(app.sql, 'ideas', user, params.id))),
  );

  app.post('/ideas', { schema: { body: draftBody } }, async (request, reply) => {
    const { user, body } = request;
    const values = { ...ideaSchema.parse(body), userId: user.id, draftId: body.draftId };
    const idea = await submitOnce(request, reply, {
      kind: 'idea',
      findEarlier: (sql) => findByDraft(sql, 'ideas', user, body.draftId),
      store: (sql) => insertIdea(sql, values, app.now()),
    });
    app.changes.announce('ideas');
    return presentIdea(idea);
  });

  app.patch('/ideas/:id', editById, async ({ user, params, body }) => {
    const edited = await app.sql.begin(async (sql) => {
      const idea = orNotFound(await lockOwnRow(sql, 'ideas', user, params.id));
      if (idea.status !== 'submitted') {
        throw conflict('not_editable', 'Only a submitted idea can be edited.');
      }
      return updateIdea(sql, idea.id, parseEdited(ideaSchema, idea, body));
    });
    app.changes.announce('ideas');
    return presentIdea(edited);
  });

  app.delete('/ideas/:id', byId, async ({ user, params }, reply) => {
    await app.sql.begin(async (sql) => {
      const idea = orNotFound(await lockOwnRow(sql, 'ideas', user, params.id));
      if (isIdeaHandled(idea)) await updateIdea(sql, idea.id, { userId: null, draftId: null });
      else await deleteRow(sql, 'ideas', idea.id);
    });
    app.changes.announce('ideas');
    reply.code(204);
  });
}

async function staffRoutes(app) {
  app.get('/staff/ideas', { schema: { querystring: inboxQuery } }, async ({ query }) => {
    const { items, nextCursor } = await pageIdeaInbox(app.sql, query);
    return { items: items.map(presentToStaff), nextCursor };
  });

  app.get('/staff/ideas/:id', byId, async ({ params }) =>
    presentToStaff(orNotFound(await findIdeaWithAuthor(app.sql, params.id))),
  );

  app.patch('/staff/ideas/:id', editById, async ({ params: { id }, body }) => {
    const answered = await app.sql.begin(async (sql) => {
      const idea = orNotFound(await lockRow(sql, 'ideas', id));
      if ('version' in body && body.version !== idea.version) throw editConflict();
      const answer = parseEdited(ideaAnswerSchema, idea, body);
      await updateIdea(sql, id, answer);
      const hasChanged = answer.status !== idea.status || answer.staffReply !== idea.staffReply;
      if (hasChanged) await notifyAuthor(app, sql, { userId: idea.userId, kind: 'idea', id });
      return findIdeaWithAuthor(sql, id);
    });
    app.changes.announce('ideas');
    return presentToStaff(answered);
  });
}

export async function ideaRoutes(app) {
  await app.register(authorRoutes);
  await app.register(staffRoutes);
}
