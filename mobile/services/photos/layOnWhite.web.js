import { renderImage } from './renderImage';

export function layOnWhite(image) {
  const { width, height } = image;
  return renderImage(image, (context) =>
    context.extent({ width, height, backgroundColor: 'white' }),
  );
}
