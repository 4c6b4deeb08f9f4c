import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** Returns the device services and the objects that `createRuntime` builds on them. */
export default function useServices() {
  return use(ServicesContext);
}
