import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  day,
  instant,
  link,
  optional,
  phone,
  servicePhone,
  someOf,
  text,
} from '../../rules/fields.js';

const problemOf = (schema, value) => schema.safeParse(value).error?.issues[0].message;

test('text is trimmed before it is measured', () => {
  assert.equal(problemOf(text(3, 10), ' ab '), 'tooShort:3');
});

test('text may hold emoji', () => {
  assert.equal(text(1, 10).parse('Fête 🎉'), 'Fête 🎉');
});

test('text with a NUL is refused', () => {
  assert.equal(problemOf(text(1, 10), 'a\0b'), 'badCharacter');
});

test('text with half an emoji is refused', () => {
  assert.equal(problemOf(text(1, 10), 'a\ud83c'), 'badCharacter');
});

for (const value of [undefined, null, '', '  ']) {
  test(`an optional field given ${JSON.stringify(value)} is null`, () => {
    assert.equal(optional(text(1, 10)).parse(value), null);
  });
}

for (const [typed, stored] of [
  ['example.org', 'https://example.org'],
  ['example.org:8443/form', 'https://example.org:8443/form'],
  ['http://example.org/a?b=c', 'http://example.org/a?b=c'],
  ['https:/example.org', 'https://example.org'],
]) {
  test(`the link ${typed} is stored as ${stored}`, () => {
    assert.equal(link.parse(typed), stored);
  });
}

for (const typed of [
  'javascript:alert(1)',
  ' JavaScript:alert(1)',
  'data:text/html,hi',
  'ftp://example.org',
  'mairie@example.org',
  'ask the clerk',
]) {
  test(`"${typed}" is refused as a link`, () => {
    assert.equal(problemOf(link, typed), 'link');
  });
}

test('a day that the calendar lacks is refused', () => {
  assert.equal(problemOf(day, '2027-02-29'), 'invalid');
});

test('a day with a mistyped year is refused', () => {
  assert.equal(problemOf(day, '0027-02-01'), 'invalid');
});

test('an instant comes out in UTC', () => {
  assert.equal(instant.parse('2027-06-11T00:30:00+02:00'), '2027-06-10T22:30:00.000Z');
});

test('an instant without a zone is refused', () => {
  assert.equal(problemOf(instant, '2027-06-11T00:30:00'), 'invalid');
});

test("a short number is refused as a person's phone", () => {
  assert.equal(problemOf(phone, '15'), 'phone');
});

test("a short number is accepted as a service's phone", () => {
  assert.equal(servicePhone.parse('15'), '15');
});

test('picked choices come out once each, in the order of the list', () => {
  assert.deepEqual(someOf(['eggs', 'fish', 'milk']).parse(['milk', 'eggs', 'milk']), [
    'eggs',
    'milk',
  ]);
});
