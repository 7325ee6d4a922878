import assert from 'node:assert/strict';
import { test } from 'node:test';
import { actualDays, collectionSchema, scheduledDays } from '../../rules/collections.js';

const glass = { label: 'Glass', repeat: 'weekly', firstDay: '2027-01-07' };
const collection = (fields) => collectionSchema.parse({ ...glass, ...fields });

function problemOf(fields) {
  const [{ path, message }] = collectionSchema.safeParse({ ...glass, ...fields }).error.issues;
  return [path[0], message];
}

test('a fortnightly rule keeps its rhythm whatever day is asked from', () => {
  const days = scheduledDays(collection({ interval: 2 }), '2027-03-20', '2027-04-15');

  assert.deepEqual(days, ['2027-04-01', '2027-04-15']);
});

test('a rule gives nothing outside its first and last days', () => {
  const days = scheduledDays(collection({ lastDay: '2027-01-14' }), '2026-12-01', '2027-12-01');

  assert.deepEqual(days, ['2027-01-07', '2027-01-14']);
});

test('a monthly rule keeps the weekday and its rank in the month', () => {
  const fourthFriday = collection({ repeat: 'monthly', interval: 2, firstDay: '2026-11-27' });

  const days = scheduledDays(fourthFriday, '2026-12-01', '2027-04-30');

  assert.deepEqual(days, ['2027-01-22', '2027-03-26']);
});

test('a fifth weekday stands for the last of each month', () => {
  const fifthFriday = collection({ repeat: 'monthly', firstDay: '2027-01-29' });

  const days = scheduledDays(fifthFriday, '2027-02-01', '2027-04-30');

  assert.deepEqual(days, ['2027-02-26', '2027-03-26', '2027-04-30']);
});

test('listed days come in order, once each', () => {
  const listed = collection({ repeat: 'listed', days: ['2027-05-02', '2027-03-01', '2027-05-02'] });

  assert.deepEqual(scheduledDays(listed, '2027-01-01', '2027-12-31'), ['2027-03-01', '2027-05-02']);
});

test('a day moved from yesterday is still to come', () => {
  const moved = collection({ changes: [{ date: '2027-01-07', movedTo: '2027-01-09' }] });

  const days = actualDays(moved, '2027-01-08', '2027-01-10');

  assert.deepEqual(days, [{ date: '2027-01-09', movedFrom: '2027-01-07' }]);
});

test('a change to a day that the rule no longer gives does nothing', () => {
  const moved = collection({ changes: [{ date: '2027-01-06', movedTo: '2027-01-09' }] });

  assert.deepEqual(actualDays(moved, '2027-01-08', '2027-01-10'), []);
});

test('a repeating rule needs a first day', () => {
  assert.deepEqual(problemOf({ firstDay: '' }), ['firstDay', 'required']);
});

test('a list needs a day', () => {
  assert.deepEqual(problemOf({ repeat: 'listed' }), ['days', 'tooFew:1']);
});

test('a day cannot be changed twice', () => {
  const changes = [{ date: '2027-01-07' }, { date: '2027-01-07', movedTo: '2027-01-08' }];

  assert.deepEqual(problemOf({ changes }), ['changes', 'repeated']);
});
