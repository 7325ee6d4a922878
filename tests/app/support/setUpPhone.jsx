import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { AppState } from 'react-native';
import { SWRConfig } from 'swr';
import { ServicesProvider } from '../../../context/ServicesContext';
import { testNetwork } from './testNetwork';
import { testServices } from './testServices';

const routes = getMockContext('./app');

// SWR's own timers would outlive the test.
const NO_TIMERS = { dedupingInterval: 0, loadingTimeout: 0, errorRetryCount: 0 };

/** A new phone for each test, with its `services` and its `network`, on which the app is not yet open. */
export function setUpPhone(api) {
  const appStateListeners = new Set();

  const phone = {
    /** Leaves a session on the phone, and gives that person's client of the API. */
    async signIn(name) {
      const client = await api.signIn(name);
      await phone.services.sessionStore.write({
        current: { token: client.token, user: client.user },
        endedTokens: [],
      });
      return client;
    },
    /** Starts the app at `href`. If it was running, it is killed first: only what it stored remains. */
    async open(href = '/') {
      await cleanupAsync();
      render(
        <SWRConfig value={NO_TIMERS}>
          <ServicesProvider value={phone.services}>
            <ExpoRoot context={routes} location={href} />
          </ServicesProvider>
        </SWRConfig>,
      );
      await screen.findAllByRole('heading');
    },
    /** Waits until every call that the app has made has its answer. */
    untilSynced: () =>
      waitFor(() =>
        expect(phone.network.calls.map(({ status }) => status)).not.toContain(undefined),
      ),
    /** `active` or `background`. */
    setAppState: (state) =>
      act(() => [...appStateListeners].forEach((listener) => listener(state))),
  };

  beforeEach(async () => {
    await AsyncStorage.clear();
    AppState.addEventListener.mockImplementation((event, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
    phone.network = testNetwork(api.url);
    phone.services = testServices(phone.network);
  });
  return phone;
}
