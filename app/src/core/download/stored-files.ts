import type { AnnouncedFile } from '@offline-transit/timetable/contract';
import { onDevice, type Attempt, type DeviceFault } from '@/core/domain';
import { fileStore, sha256, type Bytes } from './file-store';

/** One version of a file that the backend publishes. */
export interface RemoteFile extends AnnouncedFile {
  /** What all its versions share, without dots: `schedule`, `map-rail`. */
  family: string;
  /** Its path on the backend, which ends in its extension. */
  path: string;
}

/** The smaller copy of a file, where one is published. */
export function gzipOf({ family, path, gzip }: RemoteFile): RemoteFile | null {
  return gzip ? { ...gzip, family, path: `${path}.gz` } : null;
}

/** What a download costs the rider's connection. */
export const downloadBytes = (file: AnnouncedFile): number =>
  (file.gzip ?? file).sizeBytes;

const PARTIAL = '.part';

/** Each version has a name of its own, so nothing is ever overwritten. */
export function storedName({ family, path, sha256 }: RemoteFile): string {
  return `${family}.${sha256.slice(0, 16)}${path.slice(path.lastIndexOf('.'))}`;
}

export const partialName = (file: RemoteFile): string =>
  storedName(file) + PARTIAL;

export const isPartial = (name: string): boolean => name.endsWith(PARTIAL);

/** The bytes under `name`, or null unless they are exactly `expected`. */
export async function readVerified(
  name: string,
  expected: RemoteFile,
): Promise<Bytes | null> {
  const files = fileStore.get();
  if ((await files.size(name)) !== expected.sizeBytes) return null;
  const bytes = await files.read(name);
  const sum = await sha256.get()(bytes);
  const hex = Array.from(new Uint8Array(sum), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  return hex === expected.sha256 ? bytes : null;
}

/**
 * Opens a stored database, or gives null where it is missing or damaged. Fails
 * with `storage`, or with `fault` where `connect` throws.
 */
export function openVerified<Opened>(
  file: RemoteFile,
  connect: (name: string, bytes: Bytes) => Promise<Opened>,
  fault: DeviceFault,
): Attempt<Opened | null> {
  const name = storedName(file);
  return onDevice(() => readVerified(name, file)).andThen((bytes) =>
    onDevice(async () => bytes && connect(name, bytes), fault),
  );
}

/** Deletes a family's files, whole or partial, bar those that `keep` picks. */
export function removeStored(
  family: string,
  keep: (name: string) => boolean = () => false,
): Attempt {
  return onDevice(async () => {
    const files = fileStore.get();
    for (const name of await files.list()) {
      if (name.startsWith(`${family}.`) && !keep(name)) {
        await files.remove(name);
      }
    }
  });
}

/**
 * An address that `Image` can show, or null where the file is gone. Save the
 * name, never this: it changes between launches.
 */
export function storedUri(name: string): Attempt<string | null> {
  return onDevice(async () => {
    const files = fileStore.get();
    return (await files.size(name)) === null ? null : files.uri(name);
  });
}
