import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import en from '../../locales/en.json' with { type: 'json' };
import fr from '../../locales/fr.json' with { type: 'json' };
import { TOPICS } from '../../rules/alerts.js';
import { DIRECTORY_TYPES } from '../../rules/directory.js';
import { IDEA_STATUSES, IDEA_THEMES } from '../../rules/ideas.js';
import {
  IMPORT_ERRORS,
  IMPORT_FIELDS,
  IMPORT_PROBLEMS,
  IMPORT_SKIPS,
} from '../../rules/imports.js';
import { ALLERGENS } from '../../rules/menus.js';
import { REPORT_CATEGORIES, REPORT_STATUSES } from '../../rules/reports.js';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const english = new Map(flatten(en));
const french = new Map(flatten(fr));

/** A key may name a text, its plural forms or a group of texts. */
const isMissing = (key) =>
  ![...english.keys()].some(
    (known) => known === key || known === `${key}_other` || known.startsWith(`${key}.`),
  );

const foundIn = (folders, pattern) =>
  folders
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => /\.jsx?$/.test(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(pattern)].map((match) => match[1]));

test('every text is in both languages', () => {
  assert.deepEqual([...french.keys()].sort(), [...english.keys()].sort());
});

test('no text is blank', () => {
  assert.deepEqual(
    [...english, ...french].filter(([, text]) => text.trim() === ''),
    [],
  );
});

test('a text has the same placeholders in both languages', () => {
  const placeholders = (text) => String(text.match(/{{.+?}}/g)?.sort());

  const differing = [...english].filter(
    ([key, text]) => placeholders(text) !== placeholders(french.get(key)),
  );

  assert.deepEqual(differing, []);
});

test('every text that the code names exists', () => {
  const keys = foundIn(
    ['app', 'components', 'context', 'hooks', 'utils', 'server'],
    /\bt\(\s*'([\w.-]+)'/g,
  );

  assert.deepEqual(keys.filter(isMissing), []);
});

test('every value of the rules has its words', () => {
  const groups = {
    'alerts.topics': TOPICS,
    'canteen.allergens': ALLERGENS,
    'directory.types': DIRECTORY_TYPES,
    fields: Object.values(IMPORT_FIELDS).flat(),
    'ideas.statuses': IDEA_STATUSES,
    'ideas.themes': IDEA_THEMES,
    'imports.errors': IMPORT_ERRORS,
    'imports.problems': IMPORT_PROBLEMS,
    'imports.skipped': IMPORT_SKIPS,
    'reports.categories': REPORT_CATEGORIES,
    'reports.statuses': REPORT_STATUSES,
  };
  const keys = Object.entries(groups).flatMap(([group, values]) =>
    values.map((value) => `${group}.${value}`),
  );

  assert.deepEqual(keys.filter(isMissing), []);
});

test('every conflict that the server can answer has its words', () => {
  const codes = foundIn(['server'], /\bconflict\(\s*'(\w+)'/g);

  assert.deepEqual(
    codes.filter((code) => isMissing(`errors.${code}`)),
    [],
  );
});
