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

function toRows(name, text) {
  const rows = [];
  for (let start = 0; start < text.length;) {
    let end = start + ROW_CHARACTERS;
    // An emoji counts as two characters, and the disk garbles half of one.
    if (text.codePointAt(end - 1) > 0xffff) end += 1;
    rows.push([rowKey(name, rows.length), text.slice(start, end)]);
    start = end;
  }
  return rows;
}

/** Writes before it removes, so that a write that fails leaves the earlier text. */
async function replaceRows(name, rows) {
  const oldKeys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(rowKey(name, '')),
  );
  const newKeys = rows.map(([key]) => key);
  if (rows.length > 0) await AsyncStorage.multiSet(rows);
  await AsyncStorage.multiRemove(oldKeys.filter((key) => !newKeys.includes(key)));
}

/** Large texts on the phone's disk. All of them can be fetched again, so a failure loses nothing. */
export async function openSavedContent() {
  const texts = await readTexts().catch(() => []);
  const sizes = new Map(texts.map(([name, text]) => [name, mostBytesOf(text)]));
  const usedBytes = () => [...sizes.values()].reduce((total, size) => total + size, 0);
  const largestName = () => [...sizes.keys()].sort((a, b) => sizes.get(b) - sizes.get(a))[0];

  let lastWrite = Promise.resolve();
  function inTurn(write) {
    lastWrite = lastWrite.then(write).catch(() => {});
    return lastWrite;
  }

  async function remove(name) {
    sizes.delete(name);
    await replaceRows(name, []);
  }

  // The largest text gives way, so that a huge directory cannot crowd out the emergency numbers.
  async function save(name, text) {
    sizes.set(name, mostBytesOf(text));
    while (usedBytes() > MAX_TOTAL_BYTES) await remove(largestName());
    if (sizes.has(name)) await replaceRows(name, toRows(name, text));
  }

  const disk = {
    save: (name, text) => inTurn(() => save(name, text)),
    remove: (name) => inTurn(() => remove(name)),
  };
  return { texts, disk };
}
