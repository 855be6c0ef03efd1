// `npm run screenshots`: walks the tour in tests/e2e/tour/ on the demo's data, and pictures every stop.
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { Argument, Option, program } from 'commander';
import { createGuide } from '../tests/e2e/tour/guide.js';
import { JOURNEYS } from '../tests/e2e/tour/journeys.js';
import { showIn, USUAL_LOOK, WIDTHS } from '../tests/e2e/tour/looks.js';
import { seedDemo } from '../server/demo/seed.js';
import { startTestServer } from '../server/testing/index.js';
import { chromiumOptions } from './browser.js';
import { writeContactSheets, writeShowcase } from './contact-sheets.js';
import { ROOT } from './dependencies.js';

const OUTPUT = path.join(ROOT, 'screenshots');
const LOOKS = [
  ...WIDTHS.flatMap((width) =>
    ['light', 'dark'].map((scheme) => ({ name: `${width}-${scheme}`, width, scheme })),
  ),
  { name: '320-large-text', width: 320, scheme: 'light', textScale: 2 },
];
const README_PICTURE = path.join(ROOT, 'docs', 'images', 'screens.webp');
const README_SHOTS = [
  'en-390-light/everyday-grid.png',
  'en-390-light/everyday-profile.png',
  'en-390-light/everyday-compose.png',
  'en-390-light/everyday-room.png',
  'ko-390-dark/everyday-board.png',
];

const someOf = (flags, choices) => new Option(flags).choices(choices).default(choices, 'all');

program
  .name('npm run screenshots --')
  .addArgument(new Argument('[journeys...]').choices(Object.keys(JOURNEYS)))
  .addOption(someOf('--languages <codes...>', ['en', 'ko']))
  .addOption(
    someOf(
      '--looks <names...>',
      LOOKS.map(({ name }) => name),
    ),
  )
  .option('--scenes <pattern>', 'only the scenes whose names match', '')
  .option('--readme', "also compose the README's picture from the everyday journey")
  .parse();

const options = program.opts();
const journeys = program.args.length > 0 ? program.args : Object.keys(JOURNEYS);
const looks = LOOKS.filter(({ name }) => options.looks.includes(name));

/** Gives the shots that it took. A journey that loses its way fails the command, but not the rest. */
async function photograph(journey, { browser, server, language }) {
  const page = await browser.newPage({
    baseURL: `${server.url}/app/`,
    locale: language,
    timezoneId: 'Asia/Seoul',
    reducedMotion: 'reduce',
  });
  const shots = [];

  async function scene(stop) {
    const name = `${journey}-${stop}`;
    const isWanted = new RegExp(options.scenes).test(name);
    for (const look of isWanted ? looks : []) {
      const folder = `${language}-${look.name}`;
      const file = path.join(OUTPUT, folder, `${name}.png`);
      await showIn(page, look);
      await page.screenshot({ path: file });
      shots.push({ name, folder, file });
    }
    // Also after a scene that is left out: the next step needs a page that has come to rest.
    await showIn(page, USUAL_LOOK);
  }

  try {
    await showIn(page, USUAL_LOOK);
    await JOURNEYS[journey](createGuide({ page, server, language, scene }));
    console.log(`${journey} (${language}): ${shots.length} pictures`);
  } catch (error) {
    console.error(`${journey} (${language}) stopped after ${shots.at(-1)?.name}:`, error.message);
    await page.screenshot({ path: path.join(OUTPUT, `stopped-${journey}-${language}.png`) });
    process.exitCode = 1;
  }
  await page.close();
  return shots;
}

async function photographIn(language, browser) {
  const server = await startTestServer();
  const shots = [];
  try {
    await seedDemo(server.ctx);
    for (const journey of journeys) {
      shots.push(...(await photograph(journey, { browser, server, language })));
    }
  } finally {
    await server.stop();
  }
  for (const folder of new Set(shots.map((shot) => shot.folder))) {
    const alike = shots.filter((shot) => shot.folder === folder);
    await writeContactSheets(alike, path.join(OUTPUT, 'sheets', folder));
  }
}

await rm(OUTPUT, { recursive: true, force: true });
const browser = await chromium.launch(chromiumOptions());
await Promise.all(options.languages.map((language) => photographIn(language, browser)));
await browser.close();

if (options.readme) {
  const files = README_SHOTS.map((shot) => path.join(OUTPUT, shot));
  await writeShowcase(files, README_PICTURE);
}
console.log('The pictures are in screenshots/, and side by side in screenshots/sheets/.');
