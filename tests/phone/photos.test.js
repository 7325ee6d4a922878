import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { photos } from '../../phone/photos';
import { MAX_PHOTO_BYTES } from '../../rules/photos';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function cachedFile(extension, bytes) {
  const file = new File(Paths.cache, `${randomUUID()}.${extension}`);
  file.write(new Uint8Array(bytes));
  return { uri: file.uri };
}

/** The camera, the gallery and the manipulator all answer with this one photo. */
function givenPhoto({ width = 4000, height = 3000, bytesAtFullQuality = 1000 } = {}) {
  const saveAsync = jest.fn(async ({ compress }) =>
    cachedFile('jpg', bytesAtFullQuality * compress),
  );
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  const result = { canceled: false, assets: [cachedFile('heic', 10)] };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  return { context, image, result };
}

async function keptPhoto(options) {
  givenPhoto(options);
  return (await photos.take()).names[0];
}

const fileOf = (name) => new File(photos.uriOf(name));
const empty = (folder) => new Directory(folder).list().forEach((entry) => entry.delete());

beforeEach(() => {
  jest.clearAllMocks();
  [Paths.cache, Paths.document].forEach(empty);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a photo can be uploaded after the cache is emptied', async () => {
  const name = await keptPhoto();
  empty(Paths.cache);
  expect(await photos.partOf(name)).toEqual({ uri: photos.uriOf(name), name, type: 'image/jpeg' });
});

test('the original is not left in the cache', async () => {
  await keptPhoto();
  expect(Paths.cache.list()).toEqual([]);
});

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('a photo of %i by %i is resized by its long edge', async (width, height, size) => {
  const { context } = givenPhoto({ width, height });
  await photos.take();
  expect(context.resize).toHaveBeenCalledWith(size);
});

test('a small photo is not enlarged', async () => {
  const { context } = givenPhoto({ width: 800, height: 600 });
  await photos.pick(1);
  expect(context.resize).not.toHaveBeenCalled();
});

test('a small HEIC photo still becomes a JPEG', async () => {
  const { image } = givenPhoto({ width: 800, height: 600 });
  await photos.pick(1);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a detailed photo is compressed until it fits', async () => {
  const name = await keptPhoto({ bytesAtFullQuality: 2_500_000 });
  expect(fileOf(name).size).toBeLessThan(MAX_PHOTO_BYTES);
});

test('memory is released when saving fails', async () => {
  const { image } = givenPhoto();
  image.saveAsync.mockRejectedValue(new Error('Disk full'));
  await expect(photos.take()).rejects.toThrow('Disk full');
  expect(image.release).toHaveBeenCalled();
});

test('the gallery offers as many photos as still fit', async () => {
  givenPhoto();
  await photos.pick(2);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: 2,
  });
});

test('closing the gallery is a cancellation', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.pick(3)).toEqual({ status: 'cancelled', names: [] });
});

test('a refused camera is reported', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photos.take()).toEqual({ status: 'denied', names: [] });
});

test('storage refused as the camera opens is reported as a refusal', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await photos.take()).toEqual({ status: 'denied', names: [] });
});

test('a photo taken while the app was killed is recovered', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(givenPhoto().result);
  const [name] = await photos.recover();
  expect(fileOf(name).exists).toBe(true);
});

test.each([null, { code: 'ERR_FAILED' }])('nothing is recovered from %j', async (pending) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pending);
  expect(await photos.recover()).toEqual([]);
});

test('a removed photo cannot be uploaded', async () => {
  const name = await keptPhoto();
  await photos.remove([name]);
  await expect(photos.partOf(name)).rejects.toMatchObject({ code: 'photo_missing' });
});

test('tidying keeps only the photos in use', async () => {
  const [used, unused] = [await keptPhoto(), await keptPhoto()];
  await photos.removeAllExcept([used]);
  expect([fileOf(used).exists, fileOf(unused).exists]).toEqual([true, false]);
});

test('tidying before the first photo is harmless', async () => {
  await expect(photos.removeAllExcept([])).resolves.toBeUndefined();
});
