import sharp from 'sharp';
import { SCENES } from './scenes.js';

async function render([name, svg]) {
  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
  return [name, jpeg.toString('base64')];
}

process.stdout.write(JSON.stringify(await Promise.all(Object.entries(SCENES).map(render))));
