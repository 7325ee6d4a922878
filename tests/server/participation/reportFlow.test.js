import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import * as fc from 'fast-check';
import { REPORT_STATUSES } from '../../../rules/reports.js';
import { answerReport, atOnce, createReport, refusalOf } from '../../support/reports.js';
import { api } from '../../support/sharedApi.js';

describe('report flow', () => {
  let resident, staff, report;
  beforeEach(async () => {
    [resident, staff] = await Promise.all([api.signIn('resident'), api.signIn('staff')]);
    report = await createReport(resident);
  });

  const MOVES = {
    author: ({ id }, status) => resident.patch(`/reports/${id}`, { status }),
    staff: ({ id }, status) =>
      staff.post(`/staff/reports/${id}/updates`, { status, message: 'Seen.' }),
  };

  async function historyOf({ id }) {
    const { body } = await resident.get(`/reports/${id}`);
    return body.updates.map(({ status, message }) => [status, message]);
  }

  test('the author sees the new status and the reply in the history', async () => {
    await answerReport(staff, report, { status: 'in_progress', message: 'We come on Monday.' });

    assert.deepEqual(await historyOf(report), [['in_progress', 'We come on Monday.']]);
  });

  test('staff can reply to a final report, which keeps its status', async () => {
    await answerReport(staff, report, { status: 'rejected', message: 'A private road.' });

    await answerReport(staff, report, { message: 'We told its owner.' });

    assert.deepEqual((await historyOf(report)).at(-1), ['rejected', 'We told its owner.']);
  });

  test('a status that the report already has, with no reply, is a conflict', async () => {
    const answer = await staff.post(`/staff/reports/${report.id}/updates`, { status: 'new' });

    assert.deepEqual(refusalOf(answer), [409, 'bad_transition']);
  });

  test('an update sent again adds nothing', async () => {
    const update = { draftId: randomUUID(), status: 'acknowledged' };

    await atOnce(3, () => answerReport(staff, report, update));

    assert.deepEqual(await historyOf(report), [['acknowledged', null]]);
  });

  test('an acknowledged report cannot be withdrawn', async () => {
    await answerReport(staff, report, { status: 'acknowledged' });

    assert.deepEqual(refusalOf(await MOVES.author(report, 'withdrawn')), [409, 'bad_transition']);
  });

  test('a withdrawal racing a staff change leaves one winner', async () => {
    const answers = await Promise.all([
      MOVES.author(report, 'withdrawn'),
      MOVES.staff(report, 'acknowledged'),
    ]);

    const winners = answers.filter(({ status }) => status !== 409);
    assert.equal(winners.length, 1);
    assert.deepEqual(
      (await historyOf(report)).map(([status]) => status),
      [winners[0].body.status],
    );
  });

  const FLOW = [
    'staff: new to acknowledged',
    'staff: new to in_progress',
    'staff: new to rejected',
    'staff: acknowledged to in_progress',
    'staff: acknowledged to resolved',
    'staff: in_progress to resolved',
    'author: new to withdrawn',
  ];

  test('any walk through the statuses records only the moves that the flow allows', async () => {
    const move = fc.tuple(
      fc.constantFrom('staff', 'staff', 'author'),
      fc.constantFrom(...REPORT_STATUSES),
    );

    async function walk(moves) {
      api.clock.advance({ days: 1 });
      const walked = await createReport(resident);
      const expected = [];
      for (const [who, to] of moves) {
        const from = expected.at(-1) ?? 'new';
        const isReply = who === 'staff' && to === from;
        if (isReply || FLOW.includes(`${who}: ${from} to ${to}`)) expected.push(to);
        await MOVES[who](walked, to);
      }
      assert.deepEqual(
        (await historyOf(walked)).map(([status]) => status),
        expected,
      );
    }

    const walks = fc.array(move, { minLength: 4, maxLength: 8 });
    await fc.assert(fc.asyncProperty(walks, walk), { seed: 2027, numRuns: 40 });
  });
});
