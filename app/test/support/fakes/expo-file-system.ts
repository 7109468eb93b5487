// expo-file-system over a real folder, as strict as the stricter platform.
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { device } from './device';

export const FileMode = { Append: 'wa' };

class Entry {
  protected path: string;

  constructor(...parts: (string | Entry)[]) {
    const [first, ...rest] = parts.map((part) =>
      typeof part === 'string' ? part : part.uri,
    );
    this.path = join(fileURLToPath(first!), ...rest);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }
}

export class Directory extends Entry {
  /** Throws where the folder is missing. */
  list() {
    device.call('list');
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }

  /** Throws where the file exists, or its folder does not. */
  create({ intermediates = false } = {}) {
    device.call(`create ${this.name}`);
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  async bytes() {
    device.call(`read ${this.name}`);
    return new Uint8Array(fs.readFileSync(this.path));
  }

  /** Throws where the file is missing, as on iOS. */
  open(mode: string) {
    if (mode !== FileMode.Append) throw new Error('Only appending is faked');
    fs.accessSync(this.path);
    return {
      /** A disk that fills up keeps the bytes that fitted. */
      writeBytes: (bytes: Uint8Array) => {
        device.call(`write ${this.name}`);
        const fitting = Math.min(bytes.length, device.writableBytes);
        fs.appendFileSync(this.path, bytes.subarray(0, fitting));
        device.writableBytes -= fitting;
        if (fitting < bytes.length) throw new Error('No space left on device');
      },
      close() {},
    };
  }

  /** Throws where the new name is taken. */
  rename(name: string) {
    device.call(`rename ${this.name}`);
    const target = join(dirname(this.path), name);
    if (fs.existsSync(target)) throw new Error(`${name} already exists`);
    fs.renameSync(this.path, target);
    this.path = target;
  }

  /** Throws where the file is missing. */
  delete() {
    device.call(`delete ${this.name}`);
    fs.unlinkSync(this.path);
  }
}

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(device.documents).href);
  },
  get availableDiskSpace() {
    return device.freeBytes;
  },
};
