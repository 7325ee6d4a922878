import { useLocalSearchParams } from 'expo-router';
import { useListedItem } from './useRead';

/** My report or idea that the route names. `kind` is `reports` or `ideas`. */
export function useMine(kind) {
  const { id } = useLocalSearchParams();
  return useListedItem(`/me/${kind}`, id, `/${kind}/${id}`);
}
