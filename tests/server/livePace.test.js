import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { install } from '@sinonjs/fake-timers';
import { paceChanges } from '../../server/live/pace.js';

const timers = install({ toFake: ['setTimeout'] });
after(() => timers.uninstall());
let told;
let change;
beforeEach(() => {
  told = [];
  change = paceChanges((subject) => told.push(subject));
});

test('a thousand votes in ten seconds cause a handful of messages', () => {
  for (let vote = 0; vote < 1000; vote++) {
    change('polls');
    timers.tick(10);
  }

  assert.equal(told.length, 4);
});

test('the last change of a burst is not lost', () => {
  ['news', 'news', 'news'].forEach(change);

  timers.tick(1000);

  assert.deepEqual(told, ['news', 'news']);
});

test('a burst on one subject does not hold up another', () => {
  ['reports', 'reports', 'news'].forEach(change);

  assert.deepEqual(told, ['reports', 'news']);
});

test('an alert goes at once, even just after another', () => {
  ['alerts', 'alerts'].forEach(change);

  assert.deepEqual(told, ['alerts', 'alerts']);
});
