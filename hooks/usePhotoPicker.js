import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useStorage } from '../context/StorageContext';
import { errorMessage } from '../utils/messages';
import { showError } from '../utils/toast';
import { SCREEN_BEHIND_CAMERA } from './useReturnFromCamera';

/** Hands `onPicked` the names of new photos. `denied` is null, `camera` or `gallery`. */
export function usePhotoPicker(onPicked) {
  const { photos } = useServices();
  const { preferences } = useStorage();
  const pathname = usePathname();
  const [denied, setDenied] = useState(null);
  const [isPicking, setPicking] = useState(false);

  const onRecovered = useEffectEvent((names) => names.length > 0 && onPicked(names));
  useEffect(() => {
    photos.recover().then(
      (names) => onRecovered(names),
      () => showError(errorMessage('bad_picture')),
    );
  }, [photos]);

  async function open(source, launch) {
    setPicking(true);
    await preferences.set(SCREEN_BEHIND_CAMERA, pathname);
    const { status, names } = await launch().finally(() => {
      setPicking(false);
      preferences.remove(SCREEN_BEHIND_CAMERA);
    });
    setDenied(status === 'denied' ? source : null);
    if (status === 'picked') await onPicked(names);
  }

  return {
    denied,
    isPicking,
    take: () => open('camera', photos.take),
    pick: (limit) => open('gallery', () => photos.pick(limit)),
  };
}
