import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** A sharp pipeline of one colour, for a test to finish in the format that it needs. */
export const plainPicture = ({ width = 80, height = 60, background = 'red', channels = 3 } = {}) =>
  sharp({ create: { width, height, channels, background } });

export const jpeg = (options) => plainPicture(options).jpeg().toBuffer();

/** Noise, which compresses worse than any photo. */
export const noisyJpeg = (edge) =>
  sharp(randomBytes(edge * edge * 3), { raw: { width: edge, height: edge, channels: 3 } })
    .jpeg({ quality: 100 })
    .toBuffer();

/** Stored on its side with a GPS position, as phones do. Upright it is 60 by 80, red over blue. */
export const sidewaysPhoto = () =>
  plainPicture({ width: 40, height: 60 })
    .extend({ right: 40, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 55/1 2/1' } })
    .jpeg()
    .toBuffer();

const COLOURS = {
  red: [255, 0, 0],
  blue: [0, 0, 255],
  grey: [128, 128, 128],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/** The name of the colour nearest to one pixel, since JPEG keeps none exactly. */
export async function colourAt(bytes, left = 0, top = 0) {
  const pixel = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  const distance = (name) => Math.hypot(...COLOURS[name].map((level, band) => level - pixel[band]));
  return Object.keys(COLOURS).sort((a, b) => distance(a) - distance(b))[0];
}
