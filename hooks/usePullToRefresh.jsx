import { RefreshControl } from 'react-native';
import { useAction } from './useAction';
import { useColours } from './useColours';

/** The `refreshControl` of a scrolling screen, or nothing when there is nothing to `reload`. */
export function usePullToRefresh(reload) {
  const colours = useColours();
  const [run, isBusy] = useAction(reload);
  if (!reload) return undefined;
  return (
    <RefreshControl
      refreshing={isBusy}
      onRefresh={run}
      tintColor={colours.accent}
      colors={[colours.accent]}
      progressBackgroundColor={colours.card}
    />
  );
}
