import AsyncStorage from '@react-native-async-storage/async-storage';

const FORMAT_VERSION = 1;

async function readRow(rowKey) {
  try {
    const { version, value } = JSON.parse(await AsyncStorage.getItem(rowKey));
    return version === FORMAT_VERSION ? value : undefined;
  } catch {
    return undefined;
  }
}

const writeRow = (rowKey, value) =>
  AsyncStorage.setItem(rowKey, JSON.stringify({ version: FORMAT_VERSION, value })).then(
    () => true,
    () => false,
  );

/**
 * Small values kept on the phone, one row each, and read once at start-up. A row that cannot be
 * read, because it is damaged or a later release wrote it, is left where it is.
 */
export async function openShelf(name, isReadable = () => true) {
  const prefix = `${name}:`;
  const values = new Map();
  const listeners = new Set();
  const tellListeners = () => listeners.forEach((listener) => listener());
  const listRowKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

  const rows = await Promise.all(
    (await listRowKeys()).map(async (rowKey) => [rowKey, await readRow(rowKey)]),
  );
  for (const [rowKey, value] of rows) {
    if (value !== undefined && isReadable(value)) values.set(rowKey.slice(prefix.length), value);
  }

  return {
    unreadableCount: rows.length - values.size,
    get: (key) => values.get(key),
    keys: () => [...values.keys()],
    values: () => [...values.values()],
    /** Gives false when the disk is full. The value then lasts only until the app closes. */
    set(key, value) {
      values.set(key, value);
      tellListeners();
      return writeRow(prefix + key, value);
    },
    remove(key) {
      values.delete(key);
      tellListeners();
      return AsyncStorage.removeItem(prefix + key);
    },
    /** Takes the unreadable rows too. */
    async clear() {
      values.clear();
      tellListeners();
      await AsyncStorage.multiRemove(await listRowKeys());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
