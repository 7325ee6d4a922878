import { useSyncExternalStore } from 'react';
import { useStorage } from '../context/StorageContext';

/** Like `useState`, for a choice that stays on this phone and is never sent anywhere. */
export function usePreference(name, fallback) {
  const { preferences } = useStorage();
  const value = useSyncExternalStore(preferences.subscribe, () => preferences.get(name));
  return [value ?? fallback, (next) => preferences.set(name, next)];
}
