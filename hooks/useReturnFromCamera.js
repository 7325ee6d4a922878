import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStorage } from '../context/StorageContext';

// Android may kill the app while the camera is open. This names the screen to come back to.
export const SCREEN_BEHIND_CAMERA = 'screenBehindCamera';

export function useReturnFromCamera() {
  const { preferences } = useStorage();
  useEffect(() => {
    const href = preferences.get(SCREEN_BEHIND_CAMERA);
    if (!href) return;
    preferences.remove(SCREEN_BEHIND_CAMERA);
    router.navigate(href);
  }, [preferences]);
}
