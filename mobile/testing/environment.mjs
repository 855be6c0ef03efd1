import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import sharp from 'sharp';
import { WebSocket } from 'ws';

/**
 * Gives tests `host`: what must run as plain Node, outside jest's sandbox. That is the real server,
 * real sockets and a real image codec.
 */
export default class AppEnvironment extends ReactNativeEnvironment {
  constructor(...settings) {
    super(...settings);
    this.deviceFolder = mkdtempSync(path.join(tmpdir(), 'profile-chat-device-'));
    this.global.host = {
      fetch,
      WebSocket,
      sharp,
      loadServerTesting: () => import('../../server/testing/index.js'),
      deviceFolder: this.deviceFolder,
    };
  }

  async teardown() {
    rmSync(this.deviceFolder, { recursive: true, force: true });
    await super.teardown();
  }
}
