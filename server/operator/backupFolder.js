import fs from 'node:fs/promises';
import path from 'node:path';

// A backup is the same for both engines, so it also moves data from one to the other:
//
//   tables/NAME.jsonl   one row a line
//   photos/             as under DATA_DIR
//   manifest.json       { madeAt, migration, rowCounts, photoFiles }; written last

export const manifestPath = (folder) => path.join(folder, 'manifest.json');
export const tablesDir = (folder) => path.join(folder, 'tables');
export const tablePath = (folder, table) => path.join(tablesDir(folder), `${table}.jsonl`);

/** Gives `fallback` in place of the error for a file or folder that is not there. */
export const ifAbsent = (fallback) => (error) => {
  if (error.code === 'ENOENT') return fallback;
  throw error;
};

export const entriesOf = (folder) => fs.readdir(folder).catch(ifAbsent([]));

/** The paths of the files under `folder`, as one list for each folder that has any. */
export async function* filesByFolder(folder) {
  const entries = await fs.readdir(folder, { withFileTypes: true }).catch(ifAbsent([]));
  const pathOf = (entry) => path.join(folder, entry.name);
  const files = entries.filter((entry) => !entry.isDirectory());
  if (files.length > 0) yield files.map(pathOf);
  for (const entry of entries) {
    if (entry.isDirectory()) yield* filesByFolder(pathOf(entry));
  }
}

export async function copyDurably(source, target) {
  const bytes = await fs.readFile(source);
  await fs.mkdir(path.dirname(target), { recursive: true, mode: 0o700 });
  await fs.writeFile(target, bytes, { flush: true });
}

export async function emptyFolder(folder) {
  for (const name of await entriesOf(folder)) {
    await fs.rm(path.join(folder, name), { recursive: true });
  }
}
