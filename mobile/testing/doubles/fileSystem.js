// expo-file-system on a temporary folder that stands for the phone's private storage.
import fs from 'node:fs';
import path from 'node:path';

const SCHEME = 'file://';

export const pathOf = (place) => (place.uri ?? place).replace(SCHEME, '');

class Entry {
  constructor(...places) {
    this.uri = SCHEME + path.join(...places.map(pathOf));
  }

  get name() {
    return path.basename(pathOf(this));
  }

  get exists() {
    return fs.existsSync(pathOf(this));
  }

  delete() {
    fs.rmSync(pathOf(this), { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists already`);
    if (!this.exists) fs.mkdirSync(pathOf(this), { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(pathOf(this), { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(pathOf(this)).size;
  }

  async base64() {
    return fs.readFileSync(pathOf(this), 'base64');
  }

  write(content, { encoding } = {}) {
    fs.writeFileSync(pathOf(this), content, encoding);
  }

  async bytes() {
    return fs.readFileSync(pathOf(this));
  }

  copySync(destination) {
    const target =
      destination instanceof Directory ? new File(destination, this.name) : destination;
    fs.copyFileSync(pathOf(this), pathOf(target));
    return target;
  }

  moveSync(destination) {
    const target = this.copySync(destination);
    this.delete();
    this.uri = target.uri;
  }

  async copy(destination) {
    this.copySync(destination);
  }

  async move(destination) {
    this.moveSync(destination);
  }
}

export const Paths = {
  cache: new Directory(globalThis.host.deviceFolder, 'cache'),
  document: new Directory(globalThis.host.deviceFolder, 'document'),
};

export function emptyStorage() {
  for (const folder of Object.values(Paths)) {
    if (folder.exists) folder.delete();
    folder.create();
  }
}
