import { createContext, use, useEffect, useState } from 'react';
import { createApi } from '../utils/api';
import { useServices } from './ServicesContext';

const PROBE_INTERVAL_MS = 15_000;
const DOUBT_TIMEOUT_MS = 3000;

const ConnectionContext = createContext(null);

/**
 * Online means that our server answers. A phone can have a signal and still not reach it.
 *
 * One lost call only raises a doubt, which /health settles. Coming back online reads everything
 * again, so a single call that kept failing would otherwise do that in a loop.
 */
export function ConnectionProvider({ children }) {
  const { http, network } = useServices();
  const [state, setState] = useState('online');

  useEffect(() => network.watch((isUp) => setState(isUp ? 'online' : 'offline')), [network]);

  useEffect(() => {
    if (state !== 'inDoubt') return;
    const settle = (isUp) =>
      setState((current) => (isUp || current === 'online' ? 'online' : 'offline'));
    createApi(http, { onReach: settle })
      .request({ url: '/health', timeout: DOUBT_TIMEOUT_MS })
      .catch(() => {});
  }, [http, state]);

  useEffect(() => {
    if (state !== 'offline') return;
    const api = createApi(http, { onReach: (isUp) => isUp && setState('online') });
    const timer = setInterval(() => api.get('/health').catch(() => {}), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [http, state]);

  function noteReach(wasAnswered) {
    if (wasAnswered) setState('online');
    else setState((current) => (current === 'online' ? 'inDoubt' : current));
  }

  const isOnline = state !== 'offline';
  return <ConnectionContext value={{ isOnline, noteReach }}>{children}</ConnectionContext>;
}

export const useConnection = () => use(ConnectionContext);
