import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isEqual } from 'date-fns/isEqual';
import { pollSchema } from '../../rules/polls.js';
import { editConflict, parseEdited } from '../editing/edits.js';
import { updateRow } from '../editing/queries.js';
import { conflict, invalid, orNotFound } from '../http/errors.js';
import { optionsOf, stateOf } from './presentPoll.js';
import { insertPoll, lockPoll } from './queries.js';

const toRow = ({ question, options, multiple, opensAt, closesAt }, defaultOpensAt) => ({
  question,
  optionLabels: options.map(({ label }) => label),
  multiple,
  opensAt: opensAt ? new Date(opensAt) : defaultOpensAt,
  closesAt: new Date(closesAt),
});

const withNewOptionIds = (row) => ({ ...row, optionIds: row.optionLabels.map(() => randomUUID()) });

const ballotOf = ({ question, optionLabels, multiple }) => ({ question, optionLabels, multiple });

function checkClosesLater({ closesAt }, now) {
  if (closesAt <= now) throw invalid({ closesAt: 'inThePast' });
}

async function applyEdit(sql, stored, fields, now) {
  const state = stateOf(stored, now);
  const row = toRow(fields, state === 'scheduled' ? now : stored.opensAt);
  const isSameBallot = isDeepStrictEqual(ballotOf(row), ballotOf(stored));
  const isSameButForClosing = isSameBallot && isEqual(row.opensAt, stored.opensAt);
  if (isSameButForClosing && isEqual(row.closesAt, stored.closesAt)) return;

  if (state === 'closed') throw conflict('poll_closed', 'A closed poll cannot change or reopen.');
  if (stored.tallies.length > 0 && !isSameButForClosing) {
    throw conflict('poll_has_votes', 'After the first vote only the closing time can change.');
  }
  checkClosesLater(row, now);
  // New ids refuse a vote from a phone that still shows the old wording.
  await updateRow(sql, 'polls', stored, isSameBallot ? row : withNewOptionIds(row));
}

/** Saving again under one `id`, after a lost answer, edits that poll and makes no second one. */
export function savePoll(database, viewer, id, fields) {
  return database.begin(async (sql) => {
    if (!(await lockPoll(sql, viewer, id))) {
      const row = withNewOptionIds(toRow(fields, viewer.now));
      checkClosesLater(row, viewer.now);
      if (await insertPoll(sql, { id, ...row })) return { isNew: true };
    }
    await applyEdit(sql, orNotFound(await lockPoll(sql, viewer, id)), fields, viewer.now);
    return { isNew: false };
  });
}

export function editPoll(database, viewer, id, changes) {
  return database.begin(async (sql) => {
    const stored = orNotFound(await lockPoll(sql, viewer, id));
    if (stored.version !== changes.version) throw editConflict();
    const fields = parseEdited(pollSchema, { ...stored, options: optionsOf(stored) }, changes);
    await applyEdit(sql, stored, fields, viewer.now);
  });
}

export function closePoll(database, viewer, id) {
  return database.begin(async (sql) => {
    const stored = orNotFound(await lockPoll(sql, viewer, id));
    const state = stateOf(stored, viewer.now);
    if (state === 'scheduled') throw conflict('poll_not_open', 'This poll has not opened yet.');
    if (state === 'open') await updateRow(sql, 'polls', stored, { closesAt: viewer.now });
  });
}
