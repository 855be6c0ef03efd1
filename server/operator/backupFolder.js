import fs from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { createFolderStore } from '../photos/stores/folder.js';
import { OperatorError } from '../platform/errors.js';

// A backup is the same for both engines and both photo stores, so it also moves data between them:
//
//   tables/NAME.jsonl   one row a line
//   photos/             as under DATA_DIR
//   manifest.json       written last

const MANIFEST_FILE = 'manifest.json';

const manifestSchema = z.object({
  madeAt: z.iso.datetime(),
  migration: z.string(),
  rowCounts: z.record(z.string(), z.int()),
  photoFiles: z.int(),
  // Releases up to 1.1.0 kept no journal.
  journal: z.object({ place: z.string(), name: z.string() }).optional(),
});

export const manifestPath = (folder) => path.join(folder, MANIFEST_FILE);
export const tablesDir = (folder) => path.join(folder, 'tables');
export const tablePath = (folder, table) => path.join(tablesDir(folder), `${table}.jsonl`);
export const photosOfBackup = (folder) => createFolderStore(path.resolve(folder, 'photos'));

export const damaged = (detail) => new OperatorError(`The backup is damaged: ${detail}.`);

export function writeManifest(folder, manifest) {
  const json = `${JSON.stringify(manifest, null, 2)}\n`;
  return createFolderStore(path.resolve(folder)).write(MANIFEST_FILE, json);
}

export async function readManifest(folder) {
  try {
    return manifestSchema.parse(JSON.parse(await fs.readFile(manifestPath(folder), 'utf8')));
  } catch {
    throw new OperatorError(`${folder} is not a finished backup: its manifest cannot be read.`);
  }
}

export async function* readRows(folder, table) {
  let file;
  try {
    file = await fs.open(tablePath(folder, table));
    for await (const line of file.readLines()) yield JSON.parse(line);
  } catch {
    throw damaged(`${tablePath(folder, table)} cannot be read`);
  } finally {
    await file?.close();
  }
}
