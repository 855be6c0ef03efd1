import path from 'node:path';
import { OperatorError } from '../../platform/errors.js';
import { createBucketStore } from './bucket.js';
import { createFolderStore } from './folder.js';
import { readBucketSettings } from './settings.js';

// A store keeps private files by key, in a folder or in an S3-compatible bucket:
//
//   place               the folder's path, or s3://BUCKET/PREFIX
//   locate(key)         where one file is, for the operator
//   read(key)           its bytes, or null
//   has(key)
//   write(key, bytes)   resolves once the file would survive a crash
//   remove(key)         does nothing if there is no such file
//   keys()              every key, as an async iterable

/** The place of that name in the bucket if there is one, and otherwise under DATA_DIR. */
export function usualPlace({ env, dataDir }, name) {
  const settings = readBucketSettings(env);
  return settings ? `s3://${settings.bucket}/${name}` : path.join(dataDir, name);
}

export function openStore({ env }, place) {
  if (!place.startsWith('s3://')) return createFolderStore(path.resolve(place));
  const settings = readBucketSettings(env);
  if (!settings) throw new OperatorError(`${place} cannot be reached without the S3_ settings.`);
  if (!URL.canParse(place)) throw new OperatorError(`${place} must look like s3://BUCKET/FOLDER.`);
  return createBucketStore(settings, place);
}

/** Gathers an async iterable into lists, each few enough to send to a store at once. */
export async function* inGroups(items, size = 16) {
  let group = [];
  for await (const item of items) {
    group.push(item);
    if (group.length < size) continue;
    yield group;
    group = [];
  }
  if (group.length > 0) yield group;
}

/** Like Promise.all, but no write is still under way when the caller cleans up after a failure. */
export async function finishAll(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}

/** Stops waiting for a slow store after `ms`, and gives `fallback`. The work itself goes on. */
export function waitAtMost(ms, promise, fallback) {
  let timer;
  const timedOut = new Promise((resolve) => (timer = setTimeout(resolve, ms, fallback)));
  return Promise.race([promise, timedOut]).finally(() => clearTimeout(timer));
}
