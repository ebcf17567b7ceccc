import { createContext, use } from 'react';

export const AdaptersContext = createContext();

/** Returns the adapters that the entry point handed to App. */
export const useAdapters = () => use(AdaptersContext);
