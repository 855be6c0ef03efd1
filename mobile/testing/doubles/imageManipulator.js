// expo-image-manipulator on sharp. Like the phones' own, it turns a photo upright as it loads it.
import { randomUUID } from 'node:crypto';
import { File, pathOf, Paths } from './fileSystem';

const { sharp } = globalThis.host;

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** How many files were decoded, and the most that were held in memory at one time. */
export const decoding = { total: 0, held: 0, mostHeld: 0 };

class ImageRef {
  constructor({ data, info }, onRelease) {
    Object.assign(this, { width: info.width, height: info.height, release: onRelease });
    this.open = () => sharp(data, { raw: info });
  }

  async saveAsync({ format }) {
    const file = new File(Paths.cache, `${randomUUID()}.${format}`);
    file.write(await this.open().toFormat(format).toBuffer());
    return { uri: file.uri, width: this.width, height: this.height };
  }
}

function hold() {
  decoding.total += 1;
  decoding.held += 1;
  decoding.mostHeld = Math.max(decoding.mostHeld, decoding.held);
  return () => {
    decoding.held -= 1;
  };
}

export const ImageManipulator = {
  manipulate(source) {
    const isFile = typeof source === 'string';
    const pipeline = isFile ? sharp(pathOf(source)).rotate() : source.open();
    return {
      resize: ({ width, height }) => pipeline.resize(width, height, { fit: 'fill' }),
      async renderAsync() {
        const release = isFile ? hold() : () => {};
        try {
          return new ImageRef(await pipeline.raw().toBuffer({ resolveWithObject: true }), release);
        } catch (error) {
          release();
          throw error;
        }
      },
      release() {},
    };
  },
};
