// Draws the app's icons, splash mark and favicon into mobile/assets/images/.
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT = path.resolve(import.meta.dirname, '../mobile/assets/images');
const CANVAS = 1024;

const BLUES = `
  <linearGradient id="blues" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="#4F97FF"/>
    <stop offset="1" stop-color="#1D55E3"/>
  </linearGradient>`;

/** A speech bubble with a portrait cut out of it: a profile that talks. */
function mark(scale) {
  return `
    <mask id="portrait">
      <rect x="-400" y="-400" width="800" height="800" fill="white"/>
      <circle cy="-76" r="92"/>
      <path d="M-168 152 C-138 84 -76 54 0 54 S138 84 168 152 A226 226 0 0 1 -168 152 Z"/>
    </mask>
    <path mask="url(#portrait)" fill="white" transform="translate(512 512) scale(${scale})"
      d="M-300 0 A300 300 0 1 1 0 300 H-264 A36 36 0 0 1 -300 264 Z"/>`;
}

function tile(radius) {
  return `${BLUES}<rect width="${CANVAS}" height="${CANVAS}" rx="${radius}" fill="url(#blues)"/>`;
}

const IMAGES = [
  // iOS rounds the corners itself, and refuses an icon with an alpha channel.
  { name: 'icon', size: 1024, drawing: tile(0) + mark(1), isOpaque: true },
  // Android may cut away all but the middle 61%, and the bubble's corner has to stay.
  { name: 'adaptive-icon', size: 1024, drawing: mark(0.72) },
  // Android draws only its shape, in one colour.
  { name: 'notification-icon', size: 96, drawing: mark(1.5) },
  { name: 'logo', size: 512, drawing: tile(232) + mark(1) },
  { name: 'favicon', size: 96, drawing: tile(232) + mark(1.15) },
];

for (const { name, size, drawing, isOpaque } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS}" height="${CANVAS}">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .resize(size)
    .flatten(Boolean(isOpaque))
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT, `${name}.png`));
}
