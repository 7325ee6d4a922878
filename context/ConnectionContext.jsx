import { createContext, use, useEffect, useState } from 'react';
import { createApi } from '../utils/api';
import { useServices } from './ServicesContext';

const PROBE_INTERVAL_MS = 15_000;

const ConnectionContext = createContext(null);

/** Online means that our server answers. A phone can have a signal and still not reach it. */
export function ConnectionProvider({ children }) {
  const { http, network } = useServices();
  const [isOnline, setOnline] = useState(true);

  useEffect(() => network.watch(setOnline), [network]);

  useEffect(() => {
    if (isOnline) return;
    const api = createApi(http, { onReach: setOnline });
    const timer = setInterval(() => api.get('/health').catch(() => {}), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [http, isOnline]);

  return <ConnectionContext value={{ isOnline, setOnline }}>{children}</ConnectionContext>;
}

export const useConnection = () => use(ConnectionContext);
