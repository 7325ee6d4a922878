import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isHandled, reportSchema, reportUpdateSchema } from '../../rules/reports.js';
import { village } from '../../rules/village.js';

const report = { category: 'road', description: 'A deep pothole by the school gate.' };

const problemsOf = (schema, fields) =>
  schema.safeParse(fields).error?.issues.map(({ path, message }) => `${path} ${message}`) ?? [];

test('a report needs a pin or an address', () => {
  assert.deepEqual(problemsOf(reportSchema, { ...report, addressText: ' ' }), [
    'lat placeRequired',
  ]);
});

test('an empty form shows all its problems at once', () => {
  assert.deepEqual(problemsOf(reportSchema, {}), [
    'category required',
    'description required',
    'lat placeRequired',
  ]);
});

test('a pin on the edge of the village is inside it', () => {
  const corner = { lat: village.bounds.north, lng: village.bounds.west };

  assert.deepEqual(problemsOf(reportSchema, { ...report, ...corner }), []);
});

test('an address does not excuse a pin outside the village', () => {
  const fields = { ...report, lat: 0, lng: 0, addressText: '3 rue du Lavoir' };

  assert.deepEqual(problemsOf(reportSchema, fields), ['lat outsideVillage']);
});

test('a rejection needs a reason', () => {
  assert.deepEqual(problemsOf(reportUpdateSchema, { status: 'rejected', message: '' }), [
    'message required',
  ]);
});

test('an update needs a status or a reply', () => {
  assert.deepEqual(problemsOf(reportUpdateSchema, {}), ['message required']);
});

test('a report that its author withdrew unanswered was not handled', () => {
  const updates = [{ status: 'withdrawn', message: null }];

  assert.equal(isHandled({ status: 'withdrawn', updates }), false);
});

test('a report acknowledged without a word was handled', () => {
  const updates = [{ status: 'acknowledged', message: null }];

  assert.equal(isHandled({ status: 'acknowledged', updates }), true);
});
