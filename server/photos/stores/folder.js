import { closeSync, fstatSync, open, read } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const [openFile, readInto] = [promisify(open), promisify(read)];

/** Unlike readFile, this hands only the two steps that wait for the disk to another thread. */
async function readBytes(file) {
  const descriptor = await openFile(file, 'r');
  try {
    const bytes = Buffer.allocUnsafe(fstatSync(descriptor).size);
    let filled = 0;
    while (filled < bytes.length) {
      const { bytesRead } = await readInto(descriptor, { buffer: bytes, offset: filled });
      if (bytesRead === 0) return bytes.subarray(0, filled);
      filled += bytesRead;
    }
    return bytes;
  } finally {
    closeSync(descriptor);
  }
}

/** Gives `fallback` in place of the error for a file or folder that is not there. */
export const ifAbsent = (fallback) => (error) => {
  if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return fallback;
  throw error;
};

async function syncFolder(folder) {
  const handle = await fs.open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

async function writeDurably(file, bytes) {
  let folder = path.dirname(file);
  const firstMade = await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  await fs.writeFile(file, bytes, { mode: 0o600, flush: true }).catch(async (error) => {
    await fs.rm(file, { force: true });
    throw error;
  });
  await syncFolder(folder);
  while (firstMade && folder !== path.dirname(firstMade)) {
    folder = path.dirname(folder);
    await syncFolder(folder);
  }
}

export function createFolderStore(root) {
  const locate = (key) => path.join(root, key);

  async function* keysUnder(prefix) {
    const entries = await fs.readdir(locate(prefix), { withFileTypes: true }).catch(ifAbsent([]));
    for (const entry of entries) {
      if (!entry.isDirectory()) yield prefix + entry.name;
      // The root of a volume has this folder, which only the superuser may read.
      else if (entry.name !== 'lost+found') yield* keysUnder(`${prefix}${entry.name}/`);
    }
  }

  return {
    place: root,
    locate,
    read: (key) => readBytes(locate(key)).catch(ifAbsent(null)),
    has: (key) => fs.access(locate(key)).then(() => true, ifAbsent(false)),
    write: (key, bytes) => writeDurably(locate(key), bytes),
    remove: (key) => fs.unlink(locate(key)).catch(ifAbsent()),
    keys: () => keysUnder(''),
  };
}
