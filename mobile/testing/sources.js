import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const APP_ROOT = path.resolve(__dirname, '..');

const SOURCE_FOLDERS = ['app', 'components', 'constants', 'features', 'hooks', 'services'];
const isSource = (file) => /\.jsx?$/.test(file) && !/\.test\.|\btesting\//.test(file);

/** Every source file of the app, tests aside, as `{ file, text }`. */
export function appSources() {
  return readdirSync(APP_ROOT)
    .filter((folder) => SOURCE_FOLDERS.includes(folder))
    .flatMap((folder) =>
      readdirSync(path.join(APP_ROOT, folder), { recursive: true }).map((file) =>
        path.posix.join(folder, file),
      ),
    )
    .filter(isSource)
    .map((file) => ({ file, text: readFileSync(path.join(APP_ROOT, file), 'utf8') }));
}
