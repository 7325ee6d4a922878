// Draws every picture of images/ from mark.svg: `node assets/render.mjs`.
import { Buffer } from 'node:buffer';
import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import palette from '../utils/palette.js';

const { light, dark } = palette;
const mark = await readFile(new URL('mark.svg', import.meta.url), 'utf8');

const blueWithGlow = `
  <rect width="100" height="100" fill="${light.primary}" />
  <circle cx="86" cy="10" r="52" fill="${light.white}" opacity="0.1" />`;

async function render(name, { colour = light.white, scale, size = 1024, ground = '' }) {
  const margin = 50 * (1 - scale);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      ${ground}
      <g color="${colour}" transform="translate(${margin} ${margin}) scale(${scale})">${mark}</g>
    </svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  if (ground) picture.removeAlpha();
  await writeFile(new URL(`images/${name}.png`, import.meta.url), await picture.png().toBuffer());
}

await render('icon', { scale: 0.76, ground: blueWithGlow });
// Android's launchers may cut these two down to a circle 61% as wide.
await render('adaptive-icon', { scale: 0.5 });
await render('monochrome-icon', { scale: 0.5, colour: light.ink });
await render('notification-icon', { scale: 1, size: 96 });
await render('splash-light', { scale: 0.9, colour: light.accent });
await render('splash-dark', { scale: 0.9, colour: dark.accent });
