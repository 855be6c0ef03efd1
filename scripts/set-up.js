// Makes a fresh clone ready to start or to pack. Does nothing when all is up to date.
import { installDependencies } from './dependencies.js';

installDependencies();
await import('./build-web.js');
