import { createContext, use } from 'react';

export const DatabaseContext = createContext();

/** Returns the signed-in user's `{ records, localValues, files, sync, api, store }`. */
export const useDatabase = () => use(DatabaseContext);
