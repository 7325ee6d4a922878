import { MAX_PHOTO_BYTES, PHOTO_LONG_EDGE } from '../../rules/photos';
import { chooseFiles } from './browserFiles';

// Photos are too big for local storage, so it holds a small copy of each, which `uriOf` can read
// at once. The photo itself is in the browser's cache storage.
const PREVIEW_KEY = 'standIn.photo.';
const PREVIEW_LONG_EDGE = 480;
const openStore = () => caches.open('standIn.photos');

function draw(bitmap, longEdge) {
  const scale = Math.min(1, longEdge / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(bitmap.width * scale));
  canvas.height = Math.max(1, Math.round(bitmap.height * scale));
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas;
}

async function toJpeg(canvas, quality = 0.8) {
  const jpeg = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
  return jpeg.size < MAX_PHOTO_BYTES ? jpeg : toJpeg(canvas, quality / 2);
}

async function keep(file) {
  const name = `${crypto.randomUUID()}.jpg`;
  const bitmap = await createImageBitmap(file);
  const store = await openStore();
  await store.put(`/${name}`, new Response(await toJpeg(draw(bitmap, PHOTO_LONG_EDGE))));
  const preview = draw(bitmap, PREVIEW_LONG_EDGE).toDataURL('image/jpeg', 0.7);
  localStorage.setItem(PREVIEW_KEY + name, preview);
  return name;
}

async function pick(limit) {
  const files = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
  const names = await Promise.all(files.slice(0, limit).map(keep));
  return { status: names.length > 0 ? 'picked' : 'cancelled', names };
}

async function partOf(name) {
  const store = await openStore();
  const response = await store.match(`/${name}`);
  if (!response) throw Object.assign(new Error('The photo is gone.'), { code: 'photo_missing' });
  return new File([await response.blob()], name, { type: 'image/jpeg' });
}

async function remove(names) {
  const store = await openStore();
  for (const name of names) {
    localStorage.removeItem(PREVIEW_KEY + name);
    await store.delete(`/${name}`);
  }
}

const allNames = () =>
  Object.keys(localStorage)
    .filter((key) => key.startsWith(PREVIEW_KEY))
    .map((key) => key.slice(PREVIEW_KEY.length));

export const photos = {
  take: () => pick(1),
  pick,
  recover: async () => [],
  uriOf: (name) => localStorage.getItem(PREVIEW_KEY + name),
  partOf,
  remove,
  removeAllExcept: (names) => remove(allNames().filter((name) => !names.includes(name))),
};
