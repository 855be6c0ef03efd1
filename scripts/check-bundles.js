// Exports the Android and iOS bundles, which fails on an import that only the web accepts.
import { runOrExit } from './dependencies.js';

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
const options = `--platform android --platform ios --output-dir dist/phones ${bytecode}`;
runOrExit(`npm exec --workspace mobile -- expo export ${options}`);
