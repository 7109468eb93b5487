import { err, ok } from 'neverthrow';
import {
  adapterSlot,
  type Attempt,
  type Failure,
  type StateHolder,
  type StreetMap,
  type StreetMaps,
} from '@/core/domain';
import { openVerified, type Bytes } from '@/core/download';
import { mapFile, type MapOffer } from './published-maps';

export interface StreetsDevice {
  /** Opens a downloaded file, whose verified `bytes` are at hand. */
  connect(name: string, bytes: Bytes): Promise<Omit<StreetMap, 'sha256'>>;
}

export const streetsDevice = adapterSlot<StreetsDevice>('streets');

/** Lets a map or a walk that is half-way through its queries finish them. */
const LINGER_MS = 30_000;

/** An open file outlives its name, so the replaced one may be deleted at once. */
export function replaceStreets(
  state: StateHolder<StreetMaps>,
  next: StreetMap | null,
): void {
  const { open } = state.getState();
  if (open) setTimeout(open.close, LINGER_MS);
  state.setState({ open: next });
}

/**
 * Opens a stored street map for the screens. Fails with `storage`, or with
 * `unreadableMap` where it is lost, damaged or of another format.
 */
export function showStreets(
  state: StateHolder<StreetMaps>,
  stored: MapOffer,
): Attempt {
  const file = mapFile('streets', stored);
  const { connect } = streetsDevice.get();
  return openVerified(file, connect, 'unreadableMap').andThen((opened) =>
    opened
      ? ok(replaceStreets(state, { ...opened, sha256: file.sha256 }))
      : err<void, Failure>({ kind: 'unreadableMap' }),
  );
}
