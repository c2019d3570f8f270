// Runs the server's tests, or the files given: on SQLite, or with --postgres on a throw-away server.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { startPostgres } from './postgres.js';

const TESTS = 'server/test';
/** These need PostgreSQL or Linux's tools, so they run only with --postgres. */
const SYSTEM_TESTS = 'system';

const { values, positionals } = parseArgs({
  options: { postgres: { type: 'boolean' } },
  allowPositionals: true,
});
// Given the folder, Node would also run the support files as tests.
const files = positionals.length
  ? positionals
  : (await readdir(TESTS, { recursive: true }))
      .filter((name) => name.endsWith('.test.js'))
      .filter((name) => values.postgres || !name.startsWith(SYSTEM_TESTS))
      .map((name) => join(TESTS, name));

const postgres = values.postgres ? await startPostgres({ durable: false }) : null;
// Node would leave one core unused, and so run one file at a time on two.
const flags = ['--test', '--test-reporter=spec', `--test-concurrency=${availableParallelism()}`];
const tests = spawn(process.execPath, [...flags, ...files], {
  stdio: 'inherit',
  env: { ...process.env, TEST_POSTGRES_URL: postgres?.url },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => tests.kill(signal));
const [status] = await once(tests, 'exit');
await postgres?.remove();
process.exitCode = status ?? 1;
