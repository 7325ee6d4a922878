import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bundleFaults } from '../../dev/server/bundleFaults.js';

const STYLES = '/node_modules/react-native-css-interop/.cache/ios.js';
const mapOf = (files) => ({ sources: Object.keys(files), sourcesContent: Object.values(files) });

test('a bundle that holds a file from dev/ is faulty', () => {
  const map = mapOf({ [STYLES]: 'bg-background', '/dev/fakePush.js': '' });

  assert.deepEqual(bundleFaults(map), ['holds /dev/fakePush.js']);
});

test("a library's own dev folder is no fault", () => {
  const map = mapOf({ [STYLES]: 'bg-background', '/node_modules/expo/dev/index.js': '' });

  assert.deepEqual(bundleFaults(map), []);
});

test('a bundle whose styles were emptied is faulty', () => {
  assert.deepEqual(bundleFaults(mapOf({ [STYLES]: '' })), ['has no styles']);
});
