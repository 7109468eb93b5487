import { adapterSlot } from '@/core/domain';

export type Bytes = Uint8Array<ArrayBuffer>;

/** The one folder that holds downloads. Any call may throw. */
export interface FileStore {
  list(): Promise<string[]>;
  /** Null where there is no such file. */
  size(name: string): Promise<number | null>;
  read(name: string): Promise<Bytes>;
  /** Creates the file if need be. */
  append(name: string, bytes: Bytes): Promise<void>;
  /** `to` must not exist. */
  rename(from: string, to: string): Promise<void>;
  /** A missing file is no error. */
  remove(name: string): Promise<void>;
  /** Null where the device does not say. */
  freeBytes(): Promise<number | null>;
  /** An address that `Image` can show, good until the app closes. */
  uri(name: string): Promise<string>;
}

export const fileStore = adapterSlot<FileStore>('file store');
export const sha256 =
  adapterSlot<(bytes: Bytes) => Promise<ArrayBuffer>>('hash');
