// expo-image-picker, with the member's next choice set by the test.
import { randomUUID } from 'node:crypto';
import { File, Paths } from './fileSystem';

let nextChoice = [];
let permitted = true;
let pendingChoice = [];

export const picker = {
  /** Each file is its bytes. A picker that is opened with nothing chosen is cancelled. */
  willChoose(...files) {
    nextChoice = files;
  },
  /** As when Android has ended the app behind its camera, and kept the photo for the next run. */
  keepsPending(...files) {
    pendingChoice = files;
  },
  setPermitted(value) {
    permitted = value;
  },
};

/** Makes the bytes of a plain picture. `orientation` is its EXIF rotation, 1 to 8. */
export function makePicture({ width = 300, height = 400, format = 'jpeg', orientation = 1 } = {}) {
  return globalThis.host
    .sharp({ create: { width, height, channels: 3, background: '#3B82F6' } })
    .withMetadata({ orientation })
    .toFormat(format)
    .toBuffer();
}

/** Like the real pickers, it calls anything JPEG and gives the sides from before rotation. */
async function assetOf(bytes) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(bytes);
  const { width, height } = await globalThis.host
    .sharp(bytes)
    .metadata()
    .catch(() => ({ width: 0, height: 0 }));
  return { uri: file.uri, width, height, fileSize: bytes.length, mimeType: 'image/jpeg' };
}

async function launch() {
  if (!permitted) throw new Error('User rejected permissions');
  const files = nextChoice;
  nextChoice = [];
  if (files.length === 0) return { canceled: true, assets: null };
  return { canceled: false, assets: await Promise.all(files.map(assetOf)) };
}

export async function getPendingResultAsync() {
  const files = pendingChoice;
  pendingChoice = [];
  if (files.length === 0) return null;
  return { canceled: false, assets: await Promise.all(files.map(assetOf)) };
}

const permission = async () => ({ granted: permitted, status: permitted ? 'granted' : 'denied' });

export const launchCameraAsync = launch;
export const launchImageLibraryAsync = jest.fn(launch);
export const requestCameraPermissionsAsync = permission;
export const getMediaLibraryPermissionsAsync = permission;
