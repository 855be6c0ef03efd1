import { z } from 'zod';
import { inGroups, openStore } from '../photos/stores/index.js';
import { OperatorError } from '../platform/errors.js';
import { DAY } from '../platform/limits.js';
import { databaseNameOf, dateOf, openConfiguredPlace, parseKey, parseName } from './journals.js';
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

const asFlags = (places) => places.map((place) => `--journal ${place}`).join(' ');

const carriedOn = (places, leftOut) =>
  new OperatorError(
    `The journal of this backup was carried on at ${leftOut.join(' and ')}, after an earlier ` +
      'restore or a move. The deletions, blocks, suspensions and purchases there would be undone.\n' +
      `To replay them too, add: ${asFlags(leftOut)}\n` +
      `If that was only a trial, or is lost, add: ${asFlags(places)}`,
  );

/**
 * The journals at a place that carry on from a backup: its own, and any that its database began
 * later. Gives their names, the keys of the files that may hold something newer than the backup,
 * and their links to later journals.
 */
async function listJournals(config, place, backup) {
  const ourDatabase = databaseNameOf(backup.installation);
  const madeAt = Date.parse(backup.madeAt);
  // A day early, in case the servers' clocks were behind.
  const firstDate = dateOf(madeAt - DAY);

  function carriesOn(name) {
    const { database, beganAt } = parseName(name);
    return name === backup.journal?.name || (database === ourDatabase && beganAt >= madeAt);
  }

  const store = openStore(config, place);
  const found = { store, names: new Set(), keys: [], links: [] };
  for await (const key of store.keys()) {
    const file = parseKey(key);
    if (!file || !carriesOn(file.name)) continue;
    const { name, date, laterName } = file;
    if (!date && !laterName) found.names.add(name);
    if (date >= firstDate) found.keys.push(key);
    if (laterName && carriesOn(laterName)) {
      found.links.push({ name: laterName, place: String(await store.read(key)) });
    }
  }
  return found;
}

/** The places of the later journals that these do not include, but for those that hold nothing. */
async function findLeftOut(config, journals, backup) {
  const seen = new Set(journals.flatMap(({ names }) => [...names]));
  const links = journals.flatMap((journal) => journal.links);
  const places = new Set();
  for (const { name, place } of links) {
    if (seen.has(name)) continue;
    seen.add(name);
    const later = await listJournals(config, place, backup).catch(() => null);
    const isEmpty = later?.names.has(name) && later.keys.length === 0;
    if (!isEmpty) places.add(place);
    links.push(...(later?.links ?? []));
  }
  return [...places];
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

/** Looks at the given places, where the backup says, and where this server keeps its journal. */
async function findJournals(config, backup, givenPlaces) {
  const usualPlaces = [backup.journal?.place, openConfiguredPlace({ config }).place];
  const isNeeded = (place) =>
    givenPlaces.length > 0 ? givenPlaces.includes(place) : place === backup.journal?.place;
  const journals = [];
  for (const place of new Set([...givenPlaces, ...usualPlaces.filter(Boolean)])) {
    const found = await listJournals(config, place, backup).catch((error) => {
      if (isNeeded(place)) throw notFound(place, `${error.message}\n`);
    });
    if (found?.names.size > 0) journals.push(found);
    else if (givenPlaces.includes(place)) throw notFound(place);
  }
  return journals;
}

/**
 * Reads what came after `backup`, which is `{ madeAt, journal, installation }`. Unless it is given
 * places, it refuses to leave anything out. A backup of a release without a journal needs none.
 */
export async function readJournal(config, backup, givenPlaces = []) {
  const journals = await findJournals(config, backup, givenPlaces);
  const places = [...new Set(journals.map(({ store }) => store.place))];
  const hasOwn = journals.some(({ names }) => names.has(backup.journal?.name));
  const leftOut = await findLeftOut(config, journals, backup);
  if (givenPlaces.length === 0) {
    if (backup.journal && !hasOwn) throw notFound(backup.journal.place);
    if (leftOut.length > 0) throw carriedOn(places, leftOut);
  }
  const startsLate = journals.length > 0 && !hasOwn;
  return { ...(await readEntries(journals)), places, leftOut, startsLate };
}
