import pLimit from 'p-limit';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES, PHOTO_LONG_EDGE } from '../rules/photos.js';
import { ApiError } from './http/errors.js';

export const MAX_PICTURE_UPLOAD_BYTES = 10 * 2 ** 20;
const MAX_PIXELS = 50_000_000;
const FULL = { edge: PHOTO_LONG_EDGE, maxBytes: MAX_PHOTO_BYTES };
const THUMBNAIL = { edge: 720, maxBytes: 60_000 };
const QUALITIES = [80, 65, 50, 35, 20, 10, 3];

sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

// One picture at a time leaves the other cores, and most of the memory, to everyone who is reading.
const oneAtATime = pLimit(1);

const within = (edge) => ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true });

async function decode(bytes) {
  try {
    return await sharp(bytes, { autoOrient: true, limitInputPixels: MAX_PIXELS, failOn: 'error' })
      .resize(within(FULL.edge))
      .flatten({ background: 'white' })
      .raw()
      .toBuffer({ resolveWithObject: true });
  } catch {
    const message = `Send a whole JPEG, PNG or WebP picture of at most ${MAX_PIXELS / 1e6} megapixels.`;
    throw new ApiError(400, 'bad_picture', message);
  }
}

async function encode({ data, info: { width, height, channels } }, { edge, maxBytes }) {
  const picture = sharp(data, { raw: { width, height, channels } }).resize(within(edge));
  let jpeg;
  for (const quality of QUALITIES) {
    jpeg = await picture.jpeg({ quality }).toBuffer();
    if (jpeg.length < maxBytes) break;
  }
  return jpeg;
}

async function convert(bytes) {
  const pixels = await decode(bytes);
  return { jpeg: await encode(pixels, FULL), thumbnail: await encode(pixels, THUMBNAIL) };
}

/** Turns an uploaded picture into an upright JPEG and its thumbnail, both without metadata. */
export const preparePicture = (bytes) => oneAtATime(() => convert(bytes));

/** The same for files that wait on disk. Each is read into memory only when its turn comes. */
export async function preparePictures(files) {
  if (files.length === 0) return [];
  return oneAtATime(async () => {
    const pictures = [];
    for (const file of files) pictures.push(await convert(await file.read()));
    return pictures;
  });
}
