import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { deleteIfPresent } from './files';
import { shrinkPhoto } from './shrinkPhoto';

const DENIED = { status: 'denied', names: [] };
const CANCELLED = { status: 'cancelled', names: [] };

// Not the cache, which the phone may empty while a report waits. Drafts hold only a photo's name,
// because an update can move this folder on iOS.
const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (name) => new File(folder(), name);

/** One at a time, so that an old phone never holds several decoded photos. */
async function keep(assets) {
  folder().create({ idempotent: true });
  const names = [];
  for (const { uri } of assets) {
    const name = `${randomUUID()}.jpg`;
    const jpeg = await shrinkPhoto(uri);
    await jpeg.move(fileOf(name));
    // The picker's copy is large and may say where it was taken.
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
    names.push(name);
  }
  return names;
}

async function launch(picker, options) {
  try {
    const { canceled, assets } = await picker({ mediaTypes: ['images'], ...options });
    return canceled ? CANCELLED : { status: 'picked', names: await keep(assets) };
  } catch (error) {
    // Up to Android 9, the camera asks for storage as it opens.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return DENIED;
    throw error;
  }
}

export const photos = {
  async take() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? launch(ImagePicker.launchCameraAsync) : DENIED;
  },

  /** The system's picker hands over only what was chosen, so it needs no permission. */
  pick: (limit) =>
    launch(ImagePicker.launchImageLibraryAsync, {
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    }),

  async recover() {
    const pending = await ImagePicker.getPendingResultAsync();
    return pending?.assets ? keep(pending.assets) : [];
  },

  uriOf: (name) => fileOf(name).uri,

  async partOf(name) {
    const file = fileOf(name);
    if (!file.exists)
      throw Object.assign(new Error('The photo is gone.'), { code: 'photo_missing' });
    return { uri: file.uri, name, type: 'image/jpeg' };
  },

  async remove(names) {
    names.map(fileOf).forEach(deleteIfPresent);
  },

  async removeAllExcept(names) {
    const files = folder().exists ? folder().list() : [];
    files.filter((file) => !names.includes(file.name)).forEach(deleteIfPresent);
  },
};
