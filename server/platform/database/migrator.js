import { readdirSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';
import { OperatorError } from '../errors.js';

const MIGRATIONS_URL = new URL('migrations/', import.meta.url);

/** The names of this release's migrations, in order. */
export const MIGRATIONS = readdirSync(MIGRATIONS_URL)
  .filter((file) => /^\d+-.+\.js$/.test(file))
  .map((file) => path.parse(file).name)
  .sort();

export function refuseNewerRelease(what, migrationNames) {
  const unknown = migrationNames.find((name) => !MIGRATIONS.includes(name));
  if (!unknown) return;
  throw new OperatorError(
    `This ${what} is from a newer release of Profile Chat (it has "${unknown}"). Upgrade first.`,
  );
}

export async function appliedMigrations(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some((table) => table.name === DEFAULT_MIGRATION_TABLE)) return [];
  const rows = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute();
  const names = rows.map((row) => row.name).sort();
  refuseNewerRelease('database', names);
  return names;
}

/**
 * Applies what is pending in one transaction, under a lock that other processes wait for.
 * `afterEach(name, db)` runs right after each migration, as part of the same transaction.
 */
export async function migrate(db, dialect, afterEach) {
  const migrations = {};
  for (const name of MIGRATIONS) {
    const { up } = await import(new URL(`${name}.js`, MIGRATIONS_URL));
    migrations[name] = {
      async up(trx) {
        await up(trx, dialect.textType);
        await afterEach?.(name, trx);
      },
    };
  }
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
