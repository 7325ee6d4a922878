import AsyncStorage from '@react-native-async-storage/async-storage';

const FORMAT_VERSION = 1;

function readRow(text) {
  try {
    const { version, value } = JSON.parse(text);
    return version === FORMAT_VERSION ? value : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Small values kept on the phone, one row each, and read once at start-up. A row that cannot be
 * read, because it is damaged or a later release wrote it, is left where it is.
 */
export async function openShelf(name, isReadable = () => true) {
  const prefix = `${name}:`;
  const values = new Map();
  const listeners = new Set();
  const tellListeners = () => listeners.forEach((listener) => listener());

  const rowKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  for (const [rowKey, text] of await AsyncStorage.multiGet(rowKeys)) {
    const value = readRow(text);
    if (value !== undefined && isReadable(value)) values.set(rowKey.slice(prefix.length), value);
  }

  return {
    unreadableCount: rowKeys.length - values.size,
    get: (key) => values.get(key),
    values: () => [...values.values()],
    set(key, value) {
      values.set(key, value);
      tellListeners();
      return AsyncStorage.setItem(prefix + key, JSON.stringify({ version: FORMAT_VERSION, value }));
    },
    remove(key) {
      values.delete(key);
      tellListeners();
      return AsyncStorage.removeItem(prefix + key);
    },
    clear() {
      return Promise.all([...values.keys()].map(this.remove));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
