import assert from 'node:assert/strict';
import { test } from 'node:test';
import palette from '../../utils/palette.js';

const TEXT_COLOURS = ['ink', 'muted', 'accent', 'warning', 'danger', 'success', 'violet'];
const PAIRS = [
  ...TEXT_COLOURS.flatMap((text) => [
    [text, 'background'],
    [text, 'card'],
  ]),
  ['white', 'primary'],
  ['white', 'alert'],
  ['background', 'ink'],
];

/** As WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(colours) {
  const levels = colours.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

for (const [theme, colours] of Object.entries(palette)) {
  test(`text in the ${theme} theme has a contrast of at least 4.5`, () => {
    const faint = PAIRS.filter((pair) => contrast(pair.map((name) => colours[name])) < 4.5);

    assert.deepEqual(faint, []);
  });
}
