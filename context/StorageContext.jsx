import { createContext, use, useEffect, useState } from 'react';
import { openStorage } from '../utils/storage';
import { useServices } from './ServicesContext';

const StorageContext = createContext(null);

export function StorageProvider({ children }) {
  const services = useServices();
  const [{ storage, error }, setOpened] = useState({});

  useEffect(() => {
    openStorage(services).then(
      (opened) => setOpened({ storage: opened }),
      (failure) => setOpened({ error: failure }),
    );
  }, [services]);

  if (error) throw error;
  return storage ? <StorageContext value={storage}>{children}</StorageContext> : null;
}

export const useStorage = () => use(StorageContext);
