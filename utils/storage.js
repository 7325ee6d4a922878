import { openAnswers } from './answers';
import { draftSchema, photoNamesIn } from './draft';
import { openOutbox } from './outbox';
import { openShelf } from './shelf';

export async function removeUnusedPhotos({ drafts, outbox }, photos) {
  // An item that this release cannot read may still need its photos.
  if (outbox.unreadableCount > 0) return;
  const forms = [...drafts.values(), ...outbox.items()];
  await photos.removeAllExcept(forms.flatMap(({ values }) => photoNamesIn(values)));
}

/** A kill in the middle of a hand-over leaves a draft both in its form and in the outbox. */
function forgetQueuedDrafts({ drafts, outbox }) {
  const queuedIds = outbox.items().map((item) => item.draftId);
  const names = drafts.keys().filter((name) => queuedIds.includes(drafts.get(name).id));
  return Promise.all(names.map(drafts.remove));
}

/** Reads all that the phone keeps, so that the first screen can draw without waiting again. */
export async function openStorage({ sessionStore, photos }) {
  const [sessions, answers, drafts, preferences, outbox] = await Promise.all([
    sessionStore.read(),
    openAnswers(),
    openShelf('drafts', (value) => draftSchema.safeParse(value).success),
    openShelf('preferences'),
    openOutbox({ photos }),
  ]);
  await forgetQueuedDrafts({ drafts, outbox });
  await removeUnusedPhotos({ drafts, outbox }, photos);
  return { sessions, answers, drafts, preferences, outbox };
}
