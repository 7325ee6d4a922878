import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pollSchema } from '../../rules/polls.js';
import { inDays, newPoll, optionsNamed } from '../support/polls.js';

function problemsOf(fields) {
  const { error } = pollSchema.safeParse(newPoll(fields));
  return error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
}

test('a poll needs two options', () => {
  assert.deepEqual(problemsOf({ options: optionsNamed('Yes') }), ['options tooFew:2']);
});

test('a poll takes at most eight options', () => {
  assert.deepEqual(problemsOf({ options: optionsNamed(...'ABCDEFGHI') }), ['options tooMany:8']);
});

test('an option that repeats another is pointed out', () => {
  const options = optionsNamed('Yes', 'No', ' yes ');

  assert.deepEqual(problemsOf({ options }), ['options.2.label repeated']);
});

test('a poll cannot close before it opens', () => {
  assert.deepEqual(problemsOf({ opensAt: inDays(8) }), ['closesAt beforeStart']);
});

test('the opening time may be left blank', () => {
  assert.equal(pollSchema.parse(newPoll({ opensAt: '' })).opensAt, null);
});
