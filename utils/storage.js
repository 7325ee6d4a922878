import { openAnswers } from './answers';
import { openOutbox } from './outbox';
import { photoNamesIn } from './outboxItem';
import { openShelf } from './shelf';

export async function removeUnusedPhotos({ drafts, outbox }, photos) {
  // An item that this release cannot read may still need its photos.
  if (outbox.unreadableCount > 0) return;
  const forms = [...drafts.values(), ...outbox.items().map((item) => item.values)];
  await photos.removeAllExcept(forms.flatMap(photoNamesIn));
}

/** Reads all that the phone keeps, so that the first screen can draw without waiting again. */
export async function openStorage({ sessionStore, photos }) {
  const [sessions, answers, drafts, preferences, outbox] = await Promise.all([
    sessionStore.read(),
    openAnswers(),
    openShelf('drafts', (value) => value instanceof Object),
    openShelf('preferences'),
    openOutbox({ photos }),
  ]);
  await removeUnusedPhotos({ drafts, outbox }, photos);
  return { sessions, answers, drafts, preferences, outbox };
}
