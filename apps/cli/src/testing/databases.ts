import { createHash, randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  openAsBlob,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { migrationsFolder, openPglite, openPostgres, type Database } from '@sft/server';
import pg from 'pg';

const TEMPLATE_LOCK = 7_002;
const cacheFolder = fileURLToPath(new URL('../../.cache', import.meta.url));

const schemaVersion = () =>
  createHash('sha256')
    .update(readFileSync(join(migrationsFolder, 'meta/_journal.json')))
    .digest('hex')
    .slice(0, 16);

function urlOf(name: string) {
  const base = process.env.TEST_DATABASE_URL;
  if (!base) throw new Error('This needs PostgreSQL: set TEST_DATABASE_URL');
  return name ? Object.assign(new URL(base), { pathname: name }).href : base;
}

async function asAdmin(work: (admin: pg.Client) => Promise<unknown>) {
  const admin = new pg.Client(urlOf(''));
  await admin.connect();
  await work(admin).finally(() => admin.end());
}

/** A new database on the server at TEST_DATABASE_URL, migrated unless `empty`. */
export async function createPostgresDatabase({ empty = false } = {}) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const template = empty ? 'template0' : `template_${schemaVersion()}`;
  await asAdmin(async (admin) => {
    await admin.query('select pg_advisory_lock($1)', [TEMPLATE_LOCK]);
    const { rowCount } = await admin.query('select from pg_database where datname = $1', [
      template,
    ]);
    if (rowCount === 0) {
      await admin.query(`create database ${name}`);
      await (await openPostgres(urlOf(name))).close();
      await admin.query(`alter database ${name} rename to ${template}`);
    }
    await admin.query(`create database ${name} template ${template}`);
  });
  return {
    url: urlOf(name),
    drop: () => asAdmin((admin) => admin.query(`drop database ${name} with (force)`)),
  };
}

/** Loading a saved empty database takes a fraction of the time that making one does. */
async function openEmptyPglite() {
  const saved = join(cacheFolder, `empty-${schemaVersion()}.tar`);
  if (existsSync(saved)) return openPglite({ loadDataDir: await openAsBlob(saved) });
  const database = await openPglite();
  const draft = `${saved}.${randomUUID()}`;
  mkdirSync(cacheFolder, { recursive: true });
  writeFileSync(draft, Buffer.from(await (await database.dump()).arrayBuffer()));
  if (!existsSync(saved)) renameSync(draft, saved);
  return database;
}

/** A migrated, empty database: PostgreSQL when TEST_DATABASE_URL is set, else PGlite in memory. */
export async function openTestDatabase(): Promise<Database & { url?: string }> {
  if (!process.env.TEST_DATABASE_URL) return openEmptyPglite();
  const { url, drop } = await createPostgresDatabase();
  const database = await openPostgres(url);
  return { ...database, url, close: () => database.close().then(drop) };
}
