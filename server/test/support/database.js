import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function administer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database as `{url, drop}` when `npm run test:postgres` is running, and else null. */
export async function freshPostgresDatabase(serverUrl = process.env.TEST_POSTGRES_URL) {
  if (!serverUrl) return null;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    url: new URL(`/${name}`, serverUrl).href,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}
