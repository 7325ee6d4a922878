import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { formOf } from '../../support/client.js';
import { openUpload } from '../../support/openUpload.js';
import { refusalOf } from '../../support/reports.js';
import { api } from '../../support/sharedApi.js';
import { FORMS } from '../../support/validBodies.js';
import { httpRoutesOf, pathOf, send, validRequest } from '../../support/validRequests.js';

const SEED = 2027;
// Raise it for a deeper search: RUNS_PER_FIELD=100 node --test tests/server/guards/badInput.test.js
const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 4);

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const NEVER_VALID = [
  '\0',
  'A long enough text with a \0 in it',
  'Half of a pair of surrogates \ud83d',
  [[{}]],
];
const WRONG_TYPES = [null, true, 0, '', [], [null], ['a', 'b'], {}, 'x'.repeat(5000)];
const HUGE_NUMBERS = [2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, 5e-324, -1, '1e999', 'NaN'];
const BAD_IDS = [UNKNOWN_ID, [UNKNOWN_ID], `${UNKNOWN_ID}0`, "1' or '1", '__proto__', '%'];
const IMPOSSIBLE_DATES = [
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '2027-02-30T10:00:00Z',
  '2027-01-01T24:00:60Z',
  '1970-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00Z',
  `2027-02-30T10:00:00.000Z_${UNKNOWN_ID}`,
];

const badValue = fc.oneof(
  ...[NEVER_VALID, WRONG_TYPES, HUGE_NUMBERS, BAD_IDS, IMPOSSIBLE_DATES].map((values) =>
    fc.constantFrom(...values),
  ),
  fc.string({ unit: 'binary', minLength: 3, maxLength: 30 }),
);

/** The keys that lead to each value inside `value`, such as `['body', 'options', '0']`. */
function placesIn(value) {
  if (!value || typeof value !== 'object' || Buffer.isBuffer(value)) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...placesIn(inner).map((place) => [key, ...place]),
  ]);
}

/** Every field, and a JSON body as a whole. */
const fieldsOf = (input) =>
  placesIn(input).filter(([part, name]) => name || (part === 'body' && input.body));

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const inner = replaced(value[key], rest, replacement);
  return Array.isArray(value) ? value.with(key, inner) : { ...value, [key]: inner };
}

function assertClearRefusal({ status, headers, body }) {
  assert.ok(status >= 400 && status < 500, `the status is ${status}`);
  const isPageThatIsGone = status === 404 && headers.get('content-type').includes('html');
  if (isPageThatIsGone) return;
  assert.match(body.error.code, /^[a-z_]+$/);
  assert.match(body.error.message, /\w/);
}

/** Spoils one field at a time of a request that `route` would accept. */
async function checkBadValues(route) {
  const unspoiled = await validRequest(api, route);
  const { status } = await send(unspoiled.client, route, unspoiled.input);
  assert.ok(status < 300, `the request meant to be valid got ${status}`);
  const fields = fieldsOf(unspoiled.input);
  let request;

  async function tryValue(field, value) {
    request ??= await validRequest(api, route);
    const answer = await send(request.client, route, replaced(request.input, field, value));
    // An impossible date is a fine title, and a form or a query makes text of anything.
    const mustBeRefused = ['body', 'params'].includes(field[0]) && NEVER_VALID.includes(value);
    if (mustBeRefused || answer.status >= 300) assertClearRefusal(answer);
    else if (route.method !== 'GET') request = undefined;
  }

  for (const [index, field] of fields.entries()) {
    const property = fc.asyncProperty(fc.constant(field), badValue, tryValue);
    const seed = SEED + 100 * api.routes.indexOf(route) + index;
    await fc.assert(property, {
      seed,
      numRuns: RUNS_PER_FIELD,
      examples: [[field, NEVER_VALID[1]]],
    });
  }
}

describe('bad input', () => {
  for (const route of httpRoutesOf(api)) {
    const name = `${route.method} ${route.url}`;
    test(`no bad value makes ${name} fail`, () => checkBadValues(route));

    if (!FORMS[name]) continue;
    test(`${name} refuses a form that is cut off at any point`, async (context) => {
      const { client, input } = await validRequest(api, route);
      const options = { method: route.method, token: client.token, form: formOf(input.form) };

      async function tryCut(thousandths) {
        const { upload, body, answer } = await openUpload(
          context,
          api.url + pathOf(route, input),
          options,
        );
        upload.end(body.subarray(0, (body.lastIndexOf('--') * thousandths) / 1000));
        assert.deepEqual(refusalOf(await answer), [400, 'bad_upload']);
      }

      await fc.assert(fc.asyncProperty(fc.nat(1000), tryCut), {
        seed: SEED,
        numRuns: 5 * RUNS_PER_FIELD,
      });
    });
  }

  test('asking for the WebSocket without an upgrade is refused', async () => {
    assertClearRefusal(await api.guest.get('/live'));
  });
});
