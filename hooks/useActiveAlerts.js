import { useNow } from './useNow';
import { useRead } from './useRead';

/** Every active alert, whatever its topic. A saved one expires on the phone. */
export function useActiveAlerts() {
  const { data } = useRead('/alerts/active');
  const now = useNow();
  return data?.items.filter((alert) => alert.expiresAt > now) ?? [];
}
