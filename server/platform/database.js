import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Kysely, Migrator } from 'kysely';
import { dialectFor } from './dialects.js';
import { OperatorError } from './errors.js';

const MIGRATIONS_DIR = path.join(import.meta.dirname, 'migrations');
const COMMAND_OF_MODE = { demo: 'profile-chat demo', production: 'profile-chat serve' };

async function loadMigrations(dialect) {
  const migrations = {};
  for (const file of await fs.readdir(MIGRATIONS_DIR)) {
    const { up } = await import(pathToFileURL(path.join(MIGRATIONS_DIR, file)));
    migrations[path.parse(file).name] = { up: (db) => up(db, dialect.textType) };
  }
  return migrations;
}

async function migrate(db, dialect) {
  const provider = { getMigrations: () => loadMigrations(dialect) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

/** The mode and signing key of this database, which the first process to arrive decides. */
async function readInstallation(db, mode) {
  if (mode) {
    await db
      .insertInto('installation')
      .values({ id: 1, mode, secret: randomBytes(32).toString('base64url') })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const installation = await db.selectFrom('installation').selectAll().executeTakeFirst();
  if (!installation) {
    throw new OperatorError('No server has used this database. Check DATA_DIR and DATABASE_URL.');
  }
  if (mode && installation.mode !== mode) {
    throw new OperatorError(
      `This database belongs to "${COMMAND_OF_MODE[installation.mode]}". ` +
        `Give "${COMMAND_OF_MODE[mode]}" its own DATA_DIR or DATABASE_URL.`,
    );
  }
  return installation;
}

export async function openDatabase(config, log) {
  await fs.mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const dialect = dialectFor(config);
  const db = new Kysely({ dialect: dialect.connect(config, log) });
  try {
    await migrate(db, dialect);
    const { mode, secret } = await readInstallation(db, config.mode);
    return { db, dialect, mode, secret };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
