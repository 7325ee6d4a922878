import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSearchable, matcher, searchableText } from '../../rules/search.js';

const finds = (query, item) => matcher(query)(searchableText(item));

for (const [query, name] of [
  ['ecole', 'École'],
  ['ÉCOLE', 'ecole'],
  ['coeur', 'Cœur'],
  ['cœur', 'Coeur'],
  ["l'atelier", 'L’Atelier'],
  ['l’atelier', "L'Atelier"],
  ['saint martin', 'Saint-Martin'],
  ['etat-civil', 'État civil'],
  [' fetes  salle ', 'Salle des fêtes'],
]) {
  test(`"${query}" finds "${name}"`, () => assert.ok(finds(query, { name })));
}

test('an item is found by its category', () => {
  assert.ok(finds('plumber', { name: 'Leroy', category: 'Plumber' }));
});

test('an item is not found by its body', () => {
  assert.ok(!finds('sunday', { title: 'Market', body: 'On Sunday.' }));
});

test('every word must match', () => {
  assert.ok(!finds('music school', { name: 'Driving school' }));
});

test('punctuation is searched as text', () => {
  assert.ok(!finds('.*', { name: 'Bakery' }));
});

test('hyphens alone do not find everything', () => {
  assert.ok(!finds('--', { name: 'Bakery' }));
});

test('a search starts at two characters, spaces aside', () => {
  assert.deepEqual([' a ', 'ab'].map(isSearchable), [false, true]);
});
