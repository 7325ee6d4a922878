import { collectionDays } from '../utils/collectionDays';
import { valuesInUse } from '../utils/lists';
import { useToday } from './useNow';
import { usePreference } from './usePreference';
import { useRead } from './useRead';

export function useCollections() {
  const read = useRead('/collections');
  const today = useToday();
  const [chosenArea, setArea] = usePreference('collectionArea', null);
  const [isReminded, setReminded] = usePreference('collectionReminders', false);

  const collections = read.data?.items;
  const areas = valuesInUse(collections, 'area');
  const area = areas.includes(chosenArea) ? chosenArea : null;
  const days = collections && collectionDays(collections, area, today);
  return { read, days, areas, area, setArea, isReminded, setReminded };
}
