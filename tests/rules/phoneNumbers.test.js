import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dialable, isFullNumber, isShortNumber, readable } from '../../rules/phoneNumbers.js';

for (const [how, typed] of [
  ['spaces', '02 61 91 40 00'],
  ['dots', '02.61.91.40.00'],
  ['dashes', '02-61-91-40-00'],
  ['no-break spaces', '02\u00a061\u202f91\u00a040\u00a000'],
  ['the country code and a bracketed zero', '+33 (0)2 61 91 40 00'],
  ['the international prefix', '0033 2 61 91 40 00'],
  ['the direction marks that a contacts app adds', '\u202d02 61 91 40 00\u202c'],
]) {
  test(`a number written with ${how} can be dialled`, () => {
    assert.equal(dialable(typed), '+33261914000');
  });
}

test('a number with a digit missing is not a full number', () => {
  assert.equal(isFullNumber('02 61 91 40 0'), false);
});

test('a sentence that holds a number is not a number', () => {
  assert.equal(isFullNumber('call 02 61 91 40 00'), false);
});

test('116 000 is a short number', () => {
  assert.equal(isShortNumber('116 000'), true);
});

test('a short number is dialled without a country code', () => {
  assert.equal(dialable('116 000'), '116000');
});

test("a number of the village's country reads without its country code", () => {
  assert.equal(readable('+33261914000'), '02 61 91 40 00');
});

test('a foreign number reads with its country code', () => {
  assert.equal(readable('+442079460000'), '+44 20 7946 0000');
});
