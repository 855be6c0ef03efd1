import { ImageManipulator } from 'expo-image-manipulator';

/** Decodes a file or copies an image, through whatever `change` asks of the manipulator. */
export async function renderImage(source, change) {
  const context = ImageManipulator.manipulate(source);
  try {
    change?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}
