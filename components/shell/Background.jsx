import { useCollectionReminders } from '../../hooks/useCollectionReminders';
import { useKeptSaved } from '../../hooks/useKeptSaved';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { usePushEvents } from '../../hooks/usePushEvents';
import { useReturnFromCamera } from '../../hooks/useReturnFromCamera';

/** The work that goes on whichever screen is open. It draws nothing, so it redraws nothing. */
export function Background() {
  useKeptSaved();
  useLiveUpdates();
  usePushEvents();
  useCollectionReminders();
  useReturnFromCamera();
  return null;
}
