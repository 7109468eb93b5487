import { createContext } from 'react';

/** How much of a map's foot the surrounding layout covers. */
export const CoveredFoot = createContext(0);
