import { createContext } from 'react';

export interface Edges {
  top: number;
  bottom: number;
}

/** How much of a map the status bar and the panel cover. */
export const Covered = createContext<Edges>({ top: 0, bottom: 0 });

/** Whether the rider has lowered the panel, to see more of the map. */
export const Lowered = createContext(false);
