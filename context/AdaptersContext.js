import { createContext, use } from 'react';

export const AdaptersContext = createContext(null);

export function useAdapters() {
  return use(AdaptersContext);
}
