import { Image } from 'expo-image';
import { useOutbox } from '../context/OutboxContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useStorage } from '../context/StorageContext';
import { removeUnusedPhotos } from '../utils/storage';
import { SEEN_UPDATES } from './useNewReplies';

/** Signs out and clears what this person left on the phone. It needs no connection. */
export function useSignOut() {
  const { signOut } = useSession();
  const { photos } = useServices();
  const outbox = useOutbox();
  const storage = useStorage();

  return async () => {
    await Promise.all([
      ...outbox.items.map(outbox.discard),
      storage.drafts.clear(),
      storage.preferences.remove(SEEN_UPDATES),
      Image.clearMemoryCache(),
    ]);
    await removeUnusedPhotos(storage, photos);
    signOut();
  };
}
