import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { Kysely } from 'kysely';
import { SQLITE_FILE, dialectFor } from './dialects.js';
import { OperatorError } from '../errors.js';
import { readInstallation } from './installation.js';
import { MIGRATIONS, appliedMigrations, migrate } from './migrator.js';
import { insertNew } from './rows.js';

const COMMAND_OF_MODE = { demo: 'profile-chat demo', production: 'profile-chat serve' };

/** Where the database is, in words for the operator and without a password. */
export function describeDatabase({ databaseUrl, dataDir }) {
  if (!databaseUrl) return `${path.join(dataDir, SQLITE_FILE)} (DATA_DIR)`;
  const { host, pathname } = new URL(databaseUrl);
  return `${host}${pathname} (DATABASE_URL)`;
}

const neverUsed = (config) =>
  new OperatorError(`No server has kept its data at ${describeDatabase(config)}.`);

function explained(config, error) {
  if (error instanceof OperatorError) return error;
  const reason = error.message || error.code;
  return new OperatorError(`Cannot open the database at ${describeDatabase(config)}: ${reason}`);
}

/** The mode and signing key of this database, which the first process to arrive decides. */
async function openInstallation(db, config) {
  const { mode } = config;
  if (mode) {
    const secret = randomBytes(32).toString('base64url');
    await insertNew({ db }, 'installation', [{ id: 1, mode, secret }]);
  }
  const installation = await readInstallation({ db });
  if (!installation) throw neverUsed(config);
  if (mode && installation.mode !== mode) {
    throw new OperatorError(
      `This database belongs to "${COMMAND_OF_MODE[installation.mode]}". ` +
        `Give "${COMMAND_OF_MODE[mode]}" its own DATA_DIR or DATABASE_URL.`,
    );
  }
  return installation;
}

/** Connects, making the folder and the SQLite file if need be. `applied` names its migrations. */
export async function connectDatabase(config, log) {
  await fs.mkdir(config.dataDir, { recursive: true, mode: 0o700 }).catch((error) => {
    throw new OperatorError(`DATA_DIR cannot be used as a folder: ${error.message}`);
  });
  const dialect = dialectFor(config);
  let db;
  try {
    db = new Kysely({ dialect: dialect.connect(config, log) });
    const encoding = await dialect.encodingOf(db);
    // Any other would refuse Korean text, or cut a preview in the middle of a character.
    if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and must be UTF8`);
    return { db, dialect, applied: await appliedMigrations(db) };
  } catch (error) {
    await db?.destroy();
    throw explained(config, error);
  }
}

/** For commands, which must leave nothing behind when a setting is mistyped. */
export async function connectUsedDatabase(config, log) {
  if (!config.databaseUrl && !existsSync(path.join(config.dataDir, SQLITE_FILE))) {
    throw neverUsed(config);
  }
  if (!existsSync(config.dataDir)) {
    throw new OperatorError(`There is no folder ${config.dataDir} (DATA_DIR).`);
  }
  const connection = await connectDatabase(config, log);
  if (connection.applied.length > 0) return connection;
  await connection.db.destroy();
  throw neverUsed(config);
}

/** Only a server migrates: a command may be running beside one of an earlier release. */
export async function openDatabase(config, log) {
  const connect = config.mode ? connectDatabase : connectUsedDatabase;
  const { db, dialect, applied } = await connect(config, log);
  try {
    if (applied.length < MIGRATIONS.length) {
      if (!config.mode) {
        throw new OperatorError(
          "This database is from an earlier release. Start this release's server first.",
        );
      }
      await dialect.forMigration(db, config, log, (migrating) => migrate(migrating, dialect));
    }
    const { mode, secret } = await openInstallation(db, config);
    return { db, dialect, mode, secret };
  } catch (error) {
    await db.destroy();
    throw explained(config, error);
  }
}
