import { createContext, use } from 'react';

export const FairIdContext = createContext(null);

/** Returns the id of the fair whose tabs contain the caller. */
export default function useFairId() {
  return use(FairIdContext);
}
