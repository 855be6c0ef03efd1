export { PASSWORD, assertRefused, createClient, join, makeJpeg, succeed } from './clients.js';
export { runCommand, startServerProcess } from './commandLine.js';
export { startTestServer } from './server.js';
export { createStorage, onPostgres } from './storage.js';
export { startServerWithStores } from './mockStores.js';
