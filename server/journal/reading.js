import { z } from 'zod';
import { inGroups, openStore } from '../photos/stores/index.js';
import { OperatorError } from '../platform/errors.js';
import { DAY } from '../platform/limits.js';
import { databaseNameOf, dateOf, openConfiguredPlace, parseKey } from './journals.js';
import { ENTRY_KINDS } from './replay.js';

const entrySchema = z.object({
  at: z.int(),
  kind: z.enum(ENTRY_KINDS),
  subjectId: z.string(),
  change: z.looseObject({}),
});

export const WITHOUT_JOURNAL =
  'accounts that were deleted after the backup come back with their photos, and later blocks, ' +
  'suspensions, removed roles, purchases and store refunds are undone';

const notFound = (place, reason = '') =>
  new OperatorError(
    `The journal of this backup was not found at ${place}. ${reason}` +
      `Without it, ${WITHOUT_JOURNAL}.\n` +
      'Say where it is with --journal PLACE, or accept that with --without-journal.',
  );

/**
 * The journals in a store that carry on from a backup: its own, and any that its database began
 * later. Gives their names, and the keys of the files that may hold something newer than it.
 */
async function listJournals(store, backup) {
  const ourDatabase = databaseNameOf(backup.installation);
  const madeAt = Date.parse(backup.madeAt);
  // A day early, in case the servers' clocks were behind.
  const firstDate = dateOf(madeAt - DAY);
  const names = new Set();
  const keys = [];
  for await (const key of store.keys()) {
    const file = parseKey(key);
    if (file?.database !== ourDatabase) continue;
    if (file.name !== backup.journal?.name && file.beganAt < madeAt) continue;
    if (!file.date) names.add(file.name);
    else if (file.date >= firstDate) keys.push(key);
  }
  return { store, names, keys };
}

function parseEntry(line) {
  try {
    return entrySchema.parse(JSON.parse(line));
  } catch {
    return null;
  }
}

async function readEntries(journals) {
  const entries = [];
  const damagedFiles = [];
  for (const { store, keys } of journals) {
    for await (const group of inGroups(keys)) {
      const files = await Promise.all(group.map(store.read));
      for (const [index, bytes] of files.entries()) {
        const parsed = String(bytes).split('\n').filter(Boolean).map(parseEntry);
        entries.push(...parsed.filter(Boolean));
        if (parsed.includes(null)) damagedFiles.push(store.locate(group[index]));
      }
    }
  }
  return { entries, damagedFiles };
}

/**
 * Reads what came after `backup`, which is `{ madeAt, journal, installation }`, from `givenPlace`
 * if there is one, from where the backup says, and from where this server keeps its journal.
 * A backup of a release without a journal needs none.
 */
export async function readJournal(config, backup, givenPlace) {
  const neededPlace = givenPlace ?? backup.journal?.place;
  const places = [neededPlace, backup.journal?.place, openConfiguredPlace({ config }).place];
  const journals = [];
  for (const place of new Set(places.filter(Boolean))) {
    try {
      journals.push(await listJournals(openStore(config, place), backup));
    } catch (error) {
      if (place === neededPlace) throw notFound(place, `${error.message}\n`);
    }
  }

  const hasOwn = journals.some(({ names }) => names.has(backup.journal?.name));
  const isEnough = givenPlace ? journals[0].names.size > 0 : hasOwn || !backup.journal;
  if (!isEnough) throw notFound(neededPlace);
  const found = journals.filter(({ names }) => names.size > 0);
  return {
    ...(await readEntries(found)),
    places: [...new Set(found.map(({ store }) => store.place))],
    startsLate: found.length > 0 && !hasOwn,
  };
}
