import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { deleteIfPresent } from './files';

const ANDROID_READING_TIME_MS = 5 * 60 * 1000;

function deleteOnceRead(folder) {
  // Android can answer before the chosen app has read the file.
  if (Platform.OS === 'android') setTimeout(() => deleteIfPresent(folder), ANDROID_READING_TIME_MS);
  else deleteIfPresent(folder);
}

/** Exports hold personal data, so this also deletes any that the app's last run left behind. */
export function createSharing() {
  const allExports = new Directory(Paths.cache, 'exports');
  deleteIfPresent(allExports);

  return {
    async shareText({ title, message }) {
      await Share.share({ title, message }, { subject: title });
    },

    async shareFile({ name, mimeType, text }) {
      const folder = new Directory(allExports, randomUUID());
      folder.create({ intermediates: true });
      try {
        const file = new File(folder, name);
        file.create();
        file.write(text);
        await shareAsync(file.uri, { mimeType, dialogTitle: name });
      } finally {
        deleteOnceRead(folder);
      }
    },
  };
}
