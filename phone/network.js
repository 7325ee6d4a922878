import { addEventListener, configure } from '@react-native-community/netinfo';

// Either is null until it is known, and a request is worth trying meanwhile.
const isOnline = (state) => state.isConnected !== false && state.isInternetReachable !== false;

/** Online means that the town hall's server answers. Left alone, NetInfo would ask Google's. */
export function createNetwork(apiUrl) {
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status < 500,
    useNativeReachability: false,
  });

  return { watch: (listener) => addEventListener((state) => listener(isOnline(state))) };
}
