import { afterFailure, isDue, newItem, outboxItemSchema, photoNamesIn } from './outboxItem';
import { openShelf } from './shelf';

const NO_ANSWER = ['unreachable', 'too_slow'];

/**
 * Reports and ideas on their way to the town hall. Each is on the phone's disk before its first
 * try, and leaves only once the server has it or its author takes it back.
 *
 * A `sender` is one signed-in account: `{ ownerId, deliver(item, onProgress) }`.
 */
export async function openOutbox({ photos, now = Date.now }) {
  const shelf = await openShelf('outbox', (value) => outboxItemSchema.safeParse(value).success);
  const progressById = new Map();
  const idsBeingEdited = new Set();
  const returnedToForm = new Map();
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

  /** Gives the error, or null once the server has the item. */
  async function tryOnce(sender, item, showProgress) {
    const error = await sender.deliver(item, showProgress).then(
      () => null,
      (failure) => failure,
    );
    if (error) await shelf.set(item.draftId, afterFailure(item, error, now()));
    else await discard(item);
    return error;
  }

  /**
   * Sends what a form holds. Gives `sent`, or why it waits: `unreachable` or `too_slow`.
   * Any other failure is thrown, and a new item then goes back to its form.
   */
  function submit(sender, draft, { isOnline, onStored }) {
    const queued = shelf.get(draft.draftId);
    const earlier = queued ?? returnedToForm.get(draft.draftId);
    const item = newItem({ ...draft, ownerId: sender.ownerId }, earlier, now());

    return whileSending(item, async (showProgress) => {
      try {
        await shelf.set(item.draftId, item);
        await onStored?.();
        if (!isOnline) return 'unreachable';
        const error = await tryOnce(sender, item, showProgress);
        if (error && !NO_ANSWER.includes(error.code)) throw error;
        return error?.code ?? 'sent';
      } catch (error) {
        returnedToForm.set(item.draftId, item);
        if (!queued) await shelf.remove(item.draftId);
        throw error;
      }
    });
  }

  async function sendDue(sender, { eagerly }) {
    for (const { draftId } of items) {
      const item = shelf.get(draftId);
      const isFree = !progressById.has(draftId) && !idsBeingEdited.has(draftId);
      if (item?.ownerId === sender.ownerId && isFree && isDue(item, now(), { eagerly })) {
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
