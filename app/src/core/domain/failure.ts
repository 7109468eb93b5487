import type { ResultAsync } from 'neverthrow';

/** What can go wrong outside the app's own code. */
export type Failure = {
  /** What was thrown, where the failure is an unexpected one. */
  cause?: unknown;
} &
  /** No connection, or the backend cannot be reached. */
  (
    | { kind: 'offline' }
    | { kind: 'timeout' }
    | { kind: 'server'; status: number }
    /** Something other than the backend answered, such as a Wi-Fi login page. */
    | { kind: 'unexpectedReply' }
    /** A download was cut or stalled; what arrived is kept. */
    | { kind: 'interrupted' }
    /** A download is not the file that was announced. */
    | { kind: 'damagedDownload' }
    | { kind: 'lowStorage'; neededBytes: number }
    /** Reading or writing on the device failed. */
    | { kind: 'storage' }
    /** The published schedule has a newer format than this app reads. */
    | { kind: 'appTooOld' }
    | { kind: 'backendTooOld' }
    /** The schedule's file is whole, yet SQLite could not read it. */
    | { kind: 'unreadableSchedule' }
    /** The stored street map is lost, damaged or of another format. */
    | { kind: 'unreadableMap' }
    /** The browser grants no storage, as on a plain http address. */
    | { kind: 'unsupportedBrowser' }
  );

export type DeviceFault = 'storage' | 'unreadableSchedule' | 'unreadableMap';

export type Attempt<T = void> = ResultAsync<T, Failure>;
