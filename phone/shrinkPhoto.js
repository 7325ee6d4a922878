import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { MAX_PHOTO_BYTES, PHOTO_LONG_EDGE } from '../rules/photos';

const QUALITIES = [0.7, 0.5, 0.3];

async function saveUnderLimit(image) {
  for (const compress of QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const file = new File(uri);
    if (file.size < MAX_PHOTO_BYTES) return file;
    file.delete();
  }
  throw new Error('The photo cannot be made small enough.');
}

/** Makes a JPEG in the cache. Even a small photo is encoded again, as it may be HEIC. */
export async function shrinkPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  let original, resized;
  try {
    // Measured once upright: the size that the picker gives can be sideways, or zero.
    original = await context.renderAsync();
    const longSide = original.width >= original.height ? 'width' : 'height';
    if (original[longSide] > PHOTO_LONG_EDGE) {
      resized = await context.resize({ [longSide]: PHOTO_LONG_EDGE }).renderAsync();
    }
    return await saveUnderLimit(resized ?? original);
  } finally {
    // A decoded photo takes some 50 MB, too much to leave to the garbage collector.
    resized?.release();
    original?.release();
    context.release();
  }
}
