import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { preparePicture } from '../../server/pictures.js';
import { colourAt, jpeg, noisyJpeg, plainPicture, sidewaysPhoto } from '../support/pictures.js';

const prepared = async (bytes) => (await preparePicture(await bytes)).jpeg;
const metadataOf = (bytes) => sharp(bytes).metadata();

test('a photo stored on its side comes out upright', async () => {
  const photo = await prepared(sidewaysPhoto());

  assert.deepEqual([await colourAt(photo, 55, 5), await colourAt(photo, 5, 75)], ['red', 'blue']);
});

test('a photo loses its metadata', async () => {
  const { exif, icc, xmp } = await metadataOf(await prepared(sidewaysPhoto()));

  assert.deepEqual([exif, icc, xmp], [undefined, undefined, undefined]);
});

test('a large photo is brought down to a long edge of 1600', async () => {
  const { width, height } = await metadataOf(await prepared(jpeg({ width: 1000, height: 2000 })));

  assert.deepEqual([width, height], [800, 1600]);
});

test('even noise fits in 1.5 MB, and its thumbnail in 60 kB', async () => {
  const picture = await preparePicture(await noisyJpeg(1600));

  assert.ok(picture.jpeg.length < 1_500_000);
  assert.ok(picture.thumbnail.length < 60_000);
});

for (const [kind, space, format, background] of [
  ['greyscale', 'b-w', 'jpeg', 'grey'],
  ['CMYK', 'cmyk', 'jpeg', 'red'],
  ['16-bit', 'rgb16', 'png', 'grey'],
]) {
  test(`a ${kind} picture keeps its colour`, async () => {
    const bytes = plainPicture({ background }).toColourspace(space).toFormat(format).toBuffer();

    assert.equal(await colourAt(await prepared(bytes)), background);
  });
}

test('what was transparent becomes white', async () => {
  const bytes = plainPicture({ channels: 4, background: '#0000' }).png().toBuffer();

  assert.equal(await colourAt(await prepared(bytes)), 'white');
});

for (const [kind, make] of Object.entries({
  'an empty file': () => Buffer.alloc(0),
  'an SVG drawing': () => Buffer.from('<svg width="9" height="9"></svg>'),
  'a HEIF picture': () => plainPicture().heif({ compression: 'av1' }).toBuffer(),
  'half of a JPEG': async () => (await noisyJpeg(200)).subarray(0, 20_000),
  'a picture of over 50 megapixels': () => jpeg({ width: 7100, height: 7100 }),
})) {
  test(`${kind} is refused`, async () => {
    await assert.rejects(prepared(make()), { statusCode: 400, code: 'bad_picture' });
  });
}
