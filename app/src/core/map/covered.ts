import { createContext } from 'react';

export interface Edges {
  top: number;
  bottom: number;
}

export const NO_EDGES: Edges = { top: 0, bottom: 0 };

/** How much of a map the status bar and the panel cover. */
export const Covered = createContext(NO_EDGES);

/** Whether the rider has lowered the panel, to see more of the map. */
export const Lowered = createContext(false);
