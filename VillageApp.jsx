import { ExpoRoot } from 'expo-router';
import { ServicesProvider } from './context/ServicesContext';

const routes = require.context('./app', true, /\.jsx$/);

/** The whole app. An entry point hands it everything that needs a phone or an outside account. */
export function VillageApp({ services }) {
  return (
    <ServicesProvider value={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
