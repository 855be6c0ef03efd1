// This file imports no package, because it also runs before they are installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { ROOT } from './dependencies.js';

const APP = path.join(ROOT, 'mobile');
const STAGING = path.join(APP, 'dist', 'web');
const STAMP_NAME = '.inputs-hash';
const NOT_AN_INPUT = /^(\..*|node_modules|dist|android|ios|testing|jest\..*|.*\.test\.jsx?)$/;

export const WEB_BUILD = { name: 'the web app', output: path.join(ROOT, 'web-build') };

/** For the tour alone: the web app with the views that only a phone would draw. */
export const PHONE_VIEWS_BUILD = {
  name: "the phone's own views",
  output: path.join(APP, 'dist', 'phone-views'),
  settings: { PHONE_VIEWS: '1' },
  moreInputs: [path.join(APP, 'testing', 'phoneViews')],
};

function inputsUnder(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !NOT_AN_INPUT.test(entry.name))
    .flatMap((entry) => {
      const entryPath = path.join(folder, entry.name);
      return entry.isDirectory() ? inputsUnder(entryPath) : [entryPath];
    });
}

function hashInputs(moreInputs) {
  const files = [
    ...[APP, path.join(ROOT, 'contract'), ...moreInputs].flatMap(inputsUnder),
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

function exportWeb(settings) {
  const expo = createRequire(path.join(APP, 'package.json')).resolve('expo/bin/cli');
  const { status } = spawnSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--output-dir', STAGING],
    {
      cwd: APP,
      stdio: 'inherit',
      env: {
        ...process.env,
        ...settings,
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

/** Does nothing when the last build was made from the same inputs. */
export function build({ name, output, settings = {}, moreInputs = [] }) {
  const inputsHash = hashInputs(moreInputs);
  const stamp = path.join(output, STAMP_NAME);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === inputsHash) return;

  console.log(`Building ${name}…`);
  exportWeb(settings);
  // The last good build stays in place until the new one is whole.
  writeFileSync(path.join(STAGING, STAMP_NAME), inputsHash);
  rmSync(output, { recursive: true, force: true });
  renameSync(STAGING, output);
}
