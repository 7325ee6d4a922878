import { useSession } from '../context/SessionContext';
import { addDays, mondayOf } from '../rules/days';
import { menusPath } from '../utils/paths';
import { useToday } from './useNow';
import { useRead } from './useRead';

/** Keeps the village saved and fresh for offline reading, whichever screens are opened. */
export function useKeptSaved() {
  const { user } = useSession();
  const monday = mondayOf(useToday());
  useRead('/alerts/active');
  useRead('/news');
  useRead('/emergency');
  useRead('/events');
  useRead('/town-hall');
  useRead('/collections');
  useRead(menusPath(monday));
  useRead(menusPath(addDays(monday, 7)));
  useRead('/info');
  useRead('/directory');
  useRead(user && '/me/reports');
  useRead(user && '/me/ideas');
}
