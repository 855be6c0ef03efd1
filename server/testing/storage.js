import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { photoKey, photoStore } from '../photos/store.js';

/** With TEST_DATABASE_URL set, every test server gets a database of its own on that PostgreSQL. */
const clusterUrl = process.env.TEST_DATABASE_URL;
export const onPostgres = Boolean(clusterUrl);

/** The options of a slow test to which PostgreSQL would add nothing. */
export const SQLITE_ONLY = { skip: onPostgres && 'the run on SQLite shows as much' };

/** With TEST_S3_ENDPOINT and its keys set, it gets a bucket of its own there too. */
const { TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY, TEST_S3_SECRET_KEY } = process.env;
export const onS3 = Boolean(TEST_S3_ENDPOINT);

/** The options of a slow test to which a bucket would add nothing. */
export const FOLDER_ONLY = { skip: onS3 && 'the run on a folder shows as much' };

// Empty settings count as unset, and so can override a bucket's.
const NO_BUCKET = { S3_ENDPOINT: '', S3_BUCKET: '', S3_ACCESS_KEY: '', S3_SECRET_KEY: '' };

async function createBucket() {
  const { Client } = await import('minio');
  const { hostname: endPoint, port } = new URL(TEST_S3_ENDPOINT);
  const keys = { accessKey: TEST_S3_ACCESS_KEY, secretKey: TEST_S3_SECRET_KEY };
  const region = 'us-east-1';
  const client = new Client({ endPoint, port: Number(port), useSSL: false, region, ...keys });
  const bucket = `test-${randomBytes(8).toString('hex')}`;
  await client.makeBucket(bucket);
  return {
    S3_ENDPOINT: TEST_S3_ENDPOINT,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY: keys.accessKey,
    S3_SECRET_KEY: keys.secretKey,
  };
}

/** Where a photo's file lies: a path, unless the server has a bucket. */
export const photoPath = (ctx, photoId, size) => photoStore(ctx).locate(photoKey(photoId, size));

async function runOnCluster(statement) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty place for a server's data: `env` holds the settings that point at it. */
export async function createStorage({ postgres = onPostgres, s3 = onS3 } = {}) {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'profile-chat-'));
  const database = `test_${randomBytes(8).toString('hex')}`;
  const env = { DATA_DIR: dataDir };
  if (onS3) Object.assign(env, s3 ? await createBucket() : NO_BUCKET);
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
