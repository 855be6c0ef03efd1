import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** With TEST_DATABASE_URL set, every test server gets a database of its own on that PostgreSQL. */
const clusterUrl = process.env.TEST_DATABASE_URL;
export const onPostgres = Boolean(clusterUrl);

async function runOnCluster(statement) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty place for a server's data: `env` holds the settings that point at it. */
export async function createStorage({ postgres = onPostgres } = {}) {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'profile-chat-'));
  const database = `test_${randomBytes(8).toString('hex')}`;
  const env = { DATA_DIR: dataDir };
  if (postgres) {
    await runOnCluster(`create database ${database}`);
    env.DATABASE_URL = Object.assign(new URL(clusterUrl), { pathname: database }).href;
  }
  return {
    env,
    async remove() {
      await fs.rm(dataDir, { recursive: true, force: true });
      if (postgres) await runOnCluster(`drop database ${database} with (force)`);
    },
  };
}
