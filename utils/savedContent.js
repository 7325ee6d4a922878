import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'saved:1:';

// Android cannot read a row over 2 MB, and holds 6 MB in all, which drafts and the outbox share.
const ROW_CHARACTERS = 400_000;
const MAX_TOTAL_BYTES = 4_500_000;

const rowKey = (name, index) => `${PREFIX}${name}#${index}`;

// Accented letters take two bytes and typographic marks three.
const mostBytesOf = (text) => text.length + 2 * (text.match(/[^ -~]/g)?.length ?? 0);

async function readTexts() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const rowsByName = {};
  for (const [key, row] of await AsyncStorage.multiGet(keys)) {
    const [name, index] = key.slice(PREFIX.length).split('#');
    (rowsByName[name] ??= [])[index] = row;
  }
  return Object.entries(rowsByName).map(([name, rows]) => [name, rows.join('')]);
}

async function removeRows(name) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(rowKey(name, ''))));
}

function toRows(name, text) {
  return Array.from({ length: Math.ceil(text.length / ROW_CHARACTERS) }, (_, index) => [
    rowKey(name, index),
    text.slice(index * ROW_CHARACTERS, (index + 1) * ROW_CHARACTERS),
  ]);
}

/** Large texts on the phone's disk. All of them can be fetched again, so a failure loses nothing. */
export async function openSavedContent() {
  const texts = await readTexts().catch(() => []);
  const sizes = new Map(texts.map(([name, text]) => [name, mostBytesOf(text)]));
  const usedBytes = () => [...sizes.values()].reduce((total, size) => total + size, 0);

  let lastWrite = Promise.resolve();
  function inTurn(write) {
    lastWrite = lastWrite.then(write).catch(() => {});
    return lastWrite;
  }

  async function remove(name) {
    sizes.delete(name);
    await removeRows(name);
  }

  async function save(name, text) {
    await remove(name);
    const size = mostBytesOf(text);
    if (usedBytes() + size > MAX_TOTAL_BYTES) return;
    sizes.set(name, size);
    await AsyncStorage.multiSet(toRows(name, text));
  }

  const disk = {
    save: (name, text) => inTurn(() => save(name, text)),
    remove: (name) => inTurn(() => remove(name)),
  };
  return { texts, disk };
}
