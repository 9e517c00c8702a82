import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** Returns the device capabilities described in docs/services.md. */
export function useServices() {
  return useContext(ServicesContext);
}
