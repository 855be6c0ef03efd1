// Exports the app's web build to web-build/.
import { build, WEB_BUILD } from './web-export.js';

build(WEB_BUILD);
