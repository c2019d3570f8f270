import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function administer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * An empty database, or a copy of `template`, as `{url, name, drop}` when `npm run test:postgres` is
 * running, and else null.
 */
export async function freshPostgresDatabase(
  serverUrl = process.env.TEST_POSTGRES_URL,
  template = 'template1',
) {
  if (!serverUrl) return null;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name} template ${template}`);
  return {
    url: new URL(`/${name}`, serverUrl).href,
    name,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}
