import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { afterTest } from '../../server/testing/operating.js';

export const CANNOT_MOUNT = 'this user may not mount a tmpfs';

/** Mounts a disk on `folder` for one test. Gives `{ fill, makeRoom }`, or null without the right. */
export function mountSmallDisk(t, folder, megabytes) {
  const options = ['-t', 'tmpfs', '-o', `size=${megabytes}m`, 'tmpfs', folder];
  if (spawnSync('mount', options).status !== 0) return null;
  afterTest(t, () => spawnSync('umount', ['--lazy', folder]));
  const ballast = path.join(folder, 'ballast');
  return {
    fill: () =>
      assert.rejects(fs.appendFile(ballast, Buffer.alloc(megabytes * 2 ** 20 + 1)), /ENOSPC/),
    makeRoom: () => fs.rm(ballast),
  };
}
