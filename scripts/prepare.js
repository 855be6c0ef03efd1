// npm runs this after installing from git, and after `npm install` in a clone. An install of the
// server alone, such as `npm ci --omit=dev`, lacks the app's tools and needs no web build.
import { dependenciesAreInstalled } from './dependencies.js';

const installedForAnotherScript = process.env.PROFILE_CHAT_SETTING_UP === '1';
if (!installedForAnotherScript && dependenciesAreInstalled()) await import('./build-web.js');
