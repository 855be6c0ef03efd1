import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SHEET = { width: 2100, height: 1800, gap: 12, caption: 26, ground: '#475569' };
const SHOWCASE = { gap: 24, radius: 28, edge: '#CBD5E1' };

const svg = (width, height, content) =>
  Buffer.from(`<svg width="${width}" height="${height}">${content}</svg>`);

function blank(width, height, background) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Lays `shots`, each `{ name, file }` and all of one size, on as many sheets as they need. */
export async function writeContactSheets(shots, prefix) {
  const { width, height } = await sharp(shots[0].file).metadata();
  const cell = { width: width + SHEET.gap, height: height + SHEET.caption };
  const columns = Math.floor(SHEET.width / cell.width);
  const perSheet = columns * Math.floor(SHEET.height / cell.height);
  await mkdir(path.dirname(prefix), { recursive: true });

  for (let first = 0; first < shots.length; first += perSheet) {
    const onSheet = shots.slice(first, first + perSheet);
    const layers = onSheet.flatMap(({ name, file }, index) => {
      const left = (index % columns) * cell.width;
      const top = Math.floor(index / columns) * cell.height;
      const caption = `<text x="4" y="19" font-family="sans-serif" font-size="16" fill="white">${name}</text>`;
      return [
        { input: svg(width, SHEET.caption, caption), left, top },
        { input: file, left, top: top + SHEET.caption },
      ];
    });
    const rows = Math.ceil(onSheet.length / columns);
    await blank(columns * cell.width, rows * cell.height, SHEET.ground)
      .composite(layers)
      .toFile(`${prefix}-${first / perSheet + 1}.png`);
  }
}

/** Sets phone screens side by side, with round corners, on a clear ground. */
export async function writeShowcase(files, output) {
  const { width, height } = await sharp(files[0]).metadata();
  const { gap, radius, edge } = SHOWCASE;
  const outline = (paint) =>
    svg(
      width,
      height,
      `<rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="${radius}" ${paint}/>`,
    );
  const frame = [
    { input: outline(''), blend: 'dest-in' },
    { input: outline(`fill="none" stroke="${edge}" stroke-width="2"`) },
  ];
  const phones = await Promise.all(files.map((file) => sharp(file).composite(frame).toBuffer()));
  await mkdir(path.dirname(output), { recursive: true });
  await blank(files.length * (width + gap) - gap, height, '#0000')
    .composite(phones.map((input, index) => ({ input, left: index * (width + gap), top: 0 })))
    .webp({ quality: 92, smartSubsample: true })
    .toFile(output);
}
