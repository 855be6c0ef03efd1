// Exports the app's web build to web-build/, unless that was made from the same inputs.
// It imports no package, because it also runs before they are installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { ROOT } from './dependencies.js';

const APP = path.join(ROOT, 'mobile');
const OUTPUT = path.join(ROOT, 'web-build');
const STAGING = path.join(APP, 'dist', 'web');
const STAMP_NAME = '.inputs-hash';
const NOT_AN_INPUT = /^(\..*|node_modules|dist|android|ios|testing|jest\..*|.*\.test\.jsx?)$/;

function inputsUnder(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !NOT_AN_INPUT.test(entry.name))
    .flatMap((entry) => {
      const entryPath = path.join(folder, entry.name);
      return entry.isDirectory() ? inputsUnder(entryPath) : [entryPath];
    });
}

function hashInputs() {
  const files = [
    ...inputsUnder(APP),
    ...inputsUnder(path.join(ROOT, 'contract')),
    path.join(ROOT, 'package-lock.json'),
    import.meta.filename,
  ];
  const hash = createHash('sha256');
  for (const file of files.sort()) {
    hash.update(`${path.relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  const publicSettings = Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  );
  return hash.update(JSON.stringify(publicSettings.sort())).digest('hex');
}

function exportWeb() {
  const expo = createRequire(path.join(APP, 'package.json')).resolve('expo/bin/cli');
  const { status } = spawnSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--output-dir', STAGING],
    {
      cwd: APP,
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // For the web alone: on phones, tree shaking can crash Reanimated.
        EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
        EXPO_UNSTABLE_TREE_SHAKING: '1',
      },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}

const inputsHash = hashInputs();
const stamp = path.join(OUTPUT, STAMP_NAME);

if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== inputsHash) {
  console.log('Building the web app…');
  exportWeb();
  // The last good build stays in place until the new one is whole.
  writeFileSync(path.join(STAGING, STAMP_NAME), inputsHash);
  rmSync(OUTPUT, { recursive: true, force: true });
  renameSync(STAGING, OUTPUT);
}
