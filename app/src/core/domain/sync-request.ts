import { adapterSlot } from './adapter-slot';

/** Lets any screen start a sync, though features never import each other. */
export const syncRequest = adapterSlot<() => Promise<void>>('sync');
