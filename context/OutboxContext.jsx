import { createContext, use, useEffect, useSyncExternalStore } from 'react';
import { deliver } from '../utils/deliver';
import { onForeground } from '../utils/foreground';
import { useConnection } from './ConnectionContext';
import { useContent } from './ContentContext';
import { useServices } from './ServicesContext';
import { useApi, useSession } from './SessionContext';
import { useStorage } from './StorageContext';

const OutboxContext = createContext(null);

function useSender() {
  const api = useApi();
  const { photos } = useServices();
  const { refresh } = useContent();
  const ownerId = useSession().user?.id;
  return {
    ownerId,
    async deliver(item, onProgress) {
      await deliver({ api, photos, onProgress }, item);
      await refresh(item.kind);
    },
  };
}

/** The signed-in account's part of the outbox, and the moments at which it is sent. */
export function OutboxProvider({ children }) {
  const { outbox } = useStorage();
  const { isOnline } = useConnection();
  const sender = useSender();
  const everyItem = useSyncExternalStore(outbox.subscribe, outbox.items);
  const items = everyItem.filter((item) => item.ownerId === sender.ownerId);

  useEffect(() => {
    const sendNow = () => outbox.sendDue(sender, { eagerly: true });
    if (isOnline) sendNow();
    return onForeground(sendNow);
  }, [outbox, sender, isOnline]);

  useEffect(() => {
    const resting = items.filter((item) => item.state !== 'refused' && item.progress === null);
    const isSending = items.some((item) => item.progress !== null);
    if (!isOnline || isSending || resting.length === 0) return;
    const waitMs = Math.min(...resting.map((item) => item.notBefore)) - Date.now();
    const timer = setInterval(
      () => outbox.sendDue(sender, { eagerly: false }),
      Math.max(waitMs, 1000),
    );
    return () => clearInterval(timer);
  }, [outbox, sender, isOnline, items]);

  const value = {
    items,
    needsSignIn: !sender.ownerId && everyItem.length > 0,
    unreadableCount: outbox.unreadableCount,
    submit: (content, draft) => outbox.submit(sender, content, { draft, isOnline }),
    sendNow: () => outbox.sendDue(sender, { eagerly: true }),
    discard: outbox.discard,
    hold: outbox.hold,
  };
  return <OutboxContext value={value}>{children}</OutboxContext>;
}

export const useOutbox = () => use(OutboxContext);
