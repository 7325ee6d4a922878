import { RequestError } from './api';
import { photoNamesIn } from './draft';
import { afterFailure, isDue, newItem, outboxItemSchema } from './outboxItem';
import { openShelf } from './shelf';

// Nothing typed in the form can mend these, so the item stays here and the form is free again.
const REASONS_TO_STAY = ['unreachable', 'too_slow', 'correction_too_late'];

/**
 * Reports and ideas on their way to the town hall. Each is on the phone's disk before its first
 * try, and leaves only once the server has it or its author takes it back.
 *
 * A `sender` is one signed-in account: `{ ownerId, deliver(item, onProgress) }`.
 */
export async function openOutbox({ photos }) {
  const shelf = await openShelf('outbox', (value) => outboxItemSchema.safeParse(value).success);
  const progressById = new Map();
  const idsBeingEdited = new Set();
  const listeners = new Set();
  let items;

  function publish() {
    items = shelf
      .values()
      .map((item) => ({ ...item, progress: progressById.get(item.draftId) ?? null }))
      .sort((a, b) => a.createdAt - b.createdAt);
    listeners.forEach((listener) => listener());
  }
  shelf.subscribe(publish);
  publish();

  async function discard(item) {
    await shelf.remove(item.draftId);
    await photos.remove(photoNamesIn(item.values));
  }

  /** Shows the item as being sent while `work` runs, which also keeps a second try away from it. */
  async function whileSending({ draftId }, work) {
    function showProgress(progress) {
      if (progressById.has(draftId)) progressById.set(draftId, progress);
      publish();
    }
    progressById.set(draftId, 0);
    publish();
    try {
      return await work(showProgress);
    } finally {
      progressById.delete(draftId);
      publish();
    }
  }

  /** Gives `{ outcome }`, with the `error` when that is a failure's code. */
  async function tryOnce(sender, item, showProgress) {
    const error = await sender.deliver(item, showProgress).then(
      () => null,
      (failure) => failure,
    );
    // Its author signed out meanwhile, and nothing of theirs may come back to the phone.
    if (!shelf.get(item.draftId)) return { outcome: 'discarded' };

    if (error) await shelf.set(item.draftId, afterFailure(item, error, Date.now()));
    else await discard(item);
    return { outcome: error ? error.code : 'sent', error };
  }

  /**
   * Takes a form's `content` over from its `draft` and sends it. Gives `sent`, `discarded`, or its
   * reason to stay. Any other failure is thrown, and a new item then goes back to its draft.
   * Each side lets go only once the other holds it, so a kill loses nothing.
   */
  function submit(sender, content, { draft, isOnline }) {
    draft.noteTry(content.values);
    const queued = shelf.get(content.draftId);
    const corrected = draft.changedBetweenTries();
    const item = newItem({ ...content, corrected, ownerId: sender.ownerId }, queued, Date.now());

    return whileSending(item, async (showProgress) => {
      if (!(await shelf.set(item.draftId, item))) {
        await (queued ? shelf.set(item.draftId, queued) : shelf.remove(item.draftId));
        throw new RequestError({ code: 'phone_full' });
      }
      await draft.forget();
      if (!isOnline) return 'unreachable';

      const { outcome, error } = await tryOnce(sender, item, showProgress);
      if (!error || REASONS_TO_STAY.includes(outcome)) return outcome;
      if (!queued) {
        await draft.keep(content.values);
        await shelf.remove(item.draftId);
      }
      throw error;
    });
  }

  async function sendDue(sender, { eagerly }) {
    for (const { draftId } of items) {
      const item = shelf.get(draftId);
      const isFree = !progressById.has(draftId) && !idsBeingEdited.has(draftId);
      if (item?.ownerId === sender.ownerId && isFree && isDue(item, Date.now(), { eagerly })) {
        await whileSending(item, (showProgress) => tryOnce(sender, item, showProgress));
      }
    }
  }

  return {
    submit,
    sendDue,
    discard,
    unreadableCount: shelf.unreadableCount,
    items: () => items,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Keeps an item from leaving while its author edits it. Gives the function that lets it go. */
    hold(draftId) {
      idsBeingEdited.add(draftId);
      return () => {
        idsBeingEdited.delete(draftId);
        publish();
      };
    },
  };
}
