import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Mode } from '@election-tracker/core/model/basics';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { type Migrations, migrate } from './migrations.ts';
import type { Database, Dialect, Tables } from './tables.ts';

export interface Store {
  readonly db: Database;
  readonly dialect: Dialect;
}

export const newStoreId = (): string => randomUUID().slice(0, 8);

/** Opens or creates a store. `mode` is recorded only in a new one. */
export async function openStore(file: string, mode: Mode, migrations: Migrations): Promise<Store> {
  await mkdir(dirname(file), { recursive: true });
  const database = new Sqlite(file, { timeout: 15_000 });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  try {
    await migrate(db, 'sqlite', migrations);
    if ((await db.selectFrom('store').select('id').executeTakeFirst()) === undefined) {
      await db.insertInto('store').values({ id: newStoreId(), mode, revision: 0 }).execute();
    }
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, dialect: 'sqlite' };
}
