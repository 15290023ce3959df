import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** @returns {ReturnType<typeof import('./deviceServices').createDeviceServices>} */
export function useServices() {
  return useContext(ServicesContext);
}
