import { randomUUID } from 'node:crypto';
import { id, optional } from '../../rules/fields.js';
import { pollSchema, voteSchema } from '../../rules/polls.js';
import { editBody } from '../editing/edits.js';
import { addDeleteRoute } from '../editing/routes.js';
import { notFound, orNotFound } from '../http/errors.js';
import { allowGuest, requireUser } from '../http/guards.js';
import { byId, idParams } from '../http/params.js';
import { sharedAnswer } from '../http/sharedAnswer.js';
import { closePoll, editPoll, savePoll } from './editing.js';
import { presentPoll } from './presentPoll.js';
import { findPoll, listAllPolls, listStartedPolls } from './queries.js';
import { castVote } from './voting.js';

const newPollBody = pollSchema.safeExtend({ draftId: optional(id) });

export async function pollRoutes(app) {
  const { sql, settings, now, changes } = app;

  /** Who asks and when, with the secret that recognises a former voter. */
  const viewerOf = (user) => ({ user, secret: settings.secret, now: now() });

  async function showPoll(user, pollId) {
    return presentPoll(orNotFound(await findPoll(sql, viewerOf(user), pollId)), user, now());
  }

  async function showList(user, listPolls) {
    const viewer = viewerOf(user);
    const polls = await listPolls(sql, viewer);
    return { items: polls.map((poll) => presentPoll(poll, user, viewer.now)) };
  }

  const answerGuest = sharedAnswer(app, 'polls', () => showList(null, listStartedPolls));
  app.get('/polls', { onRequest: allowGuest }, (request, reply) =>
    request.user ? showList(request.user, listStartedPolls) : answerGuest(request, reply),
  );

  app.get(
    '/polls/:id',
    { onRequest: allowGuest, schema: { params: idParams } },
    async ({ user, params }) => {
      const poll = await showPoll(user, params.id);
      if (poll.state === 'scheduled') throw notFound();
      return poll;
    },
  );

  app.post(
    '/polls/:id/votes',
    { onRequest: requireUser, schema: { params: idParams, body: voteSchema } },
    async ({ user, params, body }, reply) => {
      const poll = await castVote(sql, viewerOf(user), params.id, body.optionIds);
      changes.announce('polls');
      reply.code(201);
      return presentPoll(poll, user, now());
    },
  );

  app.get('/staff/polls', ({ user }) => showList(user, listAllPolls));

  app.get('/staff/polls/:id', byId, ({ user, params }) => showPoll(user, params.id));

  app.post('/staff/polls', { schema: { body: newPollBody } }, async ({ user, body }, reply) => {
    const pollId = body.draftId ?? randomUUID();
    const { isNew } = await savePoll(sql, viewerOf(user), pollId, body);
    changes.announce('polls');
    reply.code(isNew ? 201 : 200);
    return showPoll(user, pollId);
  });

  app.patch(
    '/staff/polls/:id',
    { schema: { params: idParams, body: editBody } },
    async ({ user, params, body }) => {
      await editPoll(sql, viewerOf(user), params.id, body);
      changes.announce('polls');
      return showPoll(user, params.id);
    },
  );

  app.post('/staff/polls/:id/close', byId, async ({ user, params }) => {
    await closePoll(sql, viewerOf(user), params.id);
    changes.announce('polls');
    return showPoll(user, params.id);
  });

  addDeleteRoute(app, { kind: 'polls', table: 'polls' });
}
