import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useConnection } from '../context/ConnectionContext';
import { useContent } from '../context/ContentContext';
import { useApi } from '../context/SessionContext';
import { useStorage } from '../context/StorageContext';
import { openLiveSocket } from '../utils/liveSocket';

/** While the app is in front, refreshes whatever the server says has changed. */
export function useLiveUpdates() {
  const url = useApi().urlOf('/live').replace(/^http/, 'ws');
  const { answers } = useStorage();
  const { isOnline } = useConnection();
  const { refresh, refreshAll } = useContent();
  const [isInFront, setInFront] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setInFront(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isInFront || !isOnline) return;
    let isListening = true;
    // Waiting first makes catching up cost 304s, not a second download.
    const catchUp = () => answers.readsUnderWay().then(() => isListening && refreshAll());
    const close = openLiveSocket(url, { onOpen: catchUp, onChange: refresh });
    return () => {
      isListening = false;
      close();
    };
  }, [url, isInFront, isOnline, answers, refresh, refreshAll]);
}
