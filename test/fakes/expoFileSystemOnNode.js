// The parts of expo-file-system that the adapters use, on Node's file system, with the documented errors.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

function joinUris(base, ...segments) {
  return pathToFileURL(path.join(fileURLToPath(base.uri ?? base), ...segments)).href;
}

function getStats(uri) {
  return fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false });
}

class Entry {
  constructor(...uris) {
    this.uri = joinUris(...uris);
  }

  get path() {
    return fileURLToPath(this.uri);
  }

  get name() {
    return path.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(this, '..');
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return getStats(this.uri)?.isDirectory() ?? false;
  }

  get size() {
    return this.exists ? this.list().reduce((total, entry) => total + entry.size, 0) : null;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => (entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name)));
  }
}

export class File extends Entry {
  get exists() {
    return getStats(this.uri)?.isFile() ?? false;
  }

  get size() {
    return getStats(this.uri)?.size ?? 0;
  }

  create({ intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  write(content) {
    fs.writeFileSync(this.path, content);
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async bytes() {
    const handle = this.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(this.size);
    } finally {
      handle.close();
    }
  }

  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }

  async move(destination) {
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    fs.renameSync(this.path, destination.path);
    this.uri = destination.uri;
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode === FileMode.Append ? 'r+' : 'r');
    return {
      offset: mode === FileMode.Append ? this.size : 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const byteCount = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += byteCount;
        return byteCount === length ? bytes : bytes.slice(0, byteCount);
      },
      writeBytes(bytes) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const Paths = {
  cache: new Directory(pathToFileURL(tmpdir()).href),
  join: joinUris,
  info: (uri) => ({ exists: getStats(uri) !== undefined, isDirectory: getStats(uri)?.isDirectory() ?? null }),
};
