import { hash } from 'node:crypto';
import { z } from 'zod';
import { openStore, usualPlace } from '../photos/stores/index.js';
import { readSettings } from '../platform/config.js';
import { readInstallation, updateInstallation } from '../platform/database/installation.js';
import { OperatorError } from '../platform/errors.js';

// The journal lists what a restore must not undo. It lies outside the database, in a store:
//
//   NAME/mark                  shows that the place is mounted, even when nothing has happened;
//                              holds `{ place, name }` of the journal before, if that lies elsewhere
//   NAME/DATE/ID.jsonl         the entries of one append, a line each
//   NAME/next/LATER_NAME       holds the place of a later journal that lies elsewhere
//
// NAME is a hash that stands for the database, and the time at which this journal began. Each
// append is a file of its own, so servers share none, and a bucket serves as well as a folder.

const SETTINGS = z.object({ JOURNAL_DIR: z.string().optional() });
const JOURNAL_KEY = /^(\w+-\d+)\/(?:mark|(\d{4}-\d\d-\d\d)\/[\w-]+\.jsonl|next\/(\w+-\d+))$/;

export const databaseNameOf = ({ secret }) => hash('sha256', `journal\n${secret}`).slice(0, 16);
export const dateOf = (epochMs) => new Date(epochMs).toISOString().slice(0, 10);

const markKey = (name) => `${name}/mark`;

/** Gives `{ name }`, with `date` for entries and `laterName` for a link, or null for any other file. */
export function parseKey(key) {
  const [, name, date, laterName] = key.match(JOURNAL_KEY) ?? [];
  return name ? { name, date, laterName } : null;
}

export function parseName(name) {
  const [database, beganAt] = name.split('-');
  return { database, beganAt: Number(beganAt) };
}

export function openConfiguredPlace({ config }) {
  const { JOURNAL_DIR } = readSettings(SETTINGS, config.env);
  return openStore(config, JOURNAL_DIR ?? usualPlace(config, 'journal'));
}

export async function beginJournal(ctx) {
  const store = ctx.instance(openConfiguredPlace);
  const installation = await readInstallation(ctx);
  const name = `${databaseNameOf(installation)}-${Date.now()}`;
  const earlier = { place: installation.journalPlace, name: installation.journalName };
  const hasMoved = earlier.name !== null && earlier.place !== store.place;
  await store.write(markKey(name), hasMoved ? JSON.stringify(earlier) : '').catch((error) => {
    throw new OperatorError(`Cannot begin the journal at ${store.place}: ${error.message}`);
  });
  await updateInstallation(ctx, { journalPlace: store.place, journalName: name });
  return store.place;
}

/**
 * Gives `{ store, name, isThere }`. It also looks where a server last said that the journal is,
 * since a command is easily run without the server's JOURNAL_DIR.
 */
export async function findJournal(ctx) {
  const { journalPlace, journalName: name } = await readInstallation(ctx);
  const configured = ctx.instance(openConfiguredPlace);
  if (name === null) return { store: configured, name, isThere: false };
  if (await configured.has(markKey(name))) return { store: configured, name, isThere: true };
  const store = openStore(ctx.config, journalPlace);
  return { store, name, isThere: await store.has(markKey(name)) };
}

/**
 * Lets the restore of an older backup learn of this journal. A server does this and `restore` does
 * not, so that a trial restore which is never served leaves no trace.
 */
async function linkFromEarlierJournal(ctx) {
  const { store, name } = await findJournal(ctx);
  const mark = await store.read(markKey(name));
  if (!mark?.length) return;
  const earlier = JSON.parse(mark);
  const earlierStore = openStore(ctx.config, earlier.place);
  if (await earlierStore.has(markKey(earlier.name))) {
    await earlierStore.write(`${earlier.name}/next/${name}`, store.place);
  }
}

export async function openJournalAtStart(ctx) {
  const { journalPlace, journalName: name, restoringFrom } = await readInstallation(ctx);
  if (restoringFrom !== null) {
    throw new OperatorError(
      `The restore of the backup from ${restoringFrom} did not finish. Run it again.`,
    );
  }

  const { place, has } = ctx.instance(openConfiguredPlace);
  if (name !== null && (await has(markKey(name)))) {
    if (place !== journalPlace) await updateInstallation(ctx, { journalPlace: place });
  } else if (place === journalPlace) {
    ctx.log.error({ place }, 'the journal is missing, so entries wait; is its volume mounted?');
  } else {
    await beginJournal(ctx);
    if (name) {
      ctx.log.warn({ place, earlier: journalPlace }, 'began another journal; take a backup');
    }
  }
  // The earlier place may have gone for good.
  await linkFromEarlierJournal(ctx).catch((error) => {
    ctx.log.debug({ err: error }, 'could not link from the earlier journal');
  });
}
