import { createContext, use } from 'react';

const ServicesContext = createContext(null);

export const ServicesProvider = ServicesContext.Provider;

/** The phone's services, or their stand-ins. docs/architecture.md lists them. */
export const useServices = () => use(ServicesContext);
