import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { eventually } from './client.js';
import { freshPostgresDatabase } from './database.js';
import { logIn, PASSWORD } from './people.js';

export const CLI = fileURLToPath(new URL('../../src/cli.js', import.meta.url));
export const ADMIN = { email: 'admin@example.com', password: PASSWORD };

/**
 * An empty installation on which a test runs the real command, as processes that end with the test.
 * `common` are settings for all of them; a blank DATABASE_URL means SQLite in any test run.
 */
export async function installation(t, common = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'private-driver-'));
  const database = 'DATABASE_URL' in common ? null : await freshPostgresDatabase();
  const environment = {
    DATA_DIR: join(folder, 'data'),
    DATABASE_URL: database?.url,
    PORT: 0,
    LOG_LEVEL: 'info',
    RATE_LIMIT_SCALE: 1000,
    ...common,
  };
  const cleanUps = [];
  const onStop = (cleanUp) => cleanUps.push(cleanUp);
  t.after(async () => {
    await Promise.all(cleanUps.map((cleanUp) => cleanUp()));
    await database?.drop();
    await rm(folder, { recursive: true, force: true });
  });

  /** A child process with its `output` so far, a promise of its `status`, and `end(signal)`. */
  function run(words, settings, stdout = 'pipe') {
    const child = spawn(process.execPath, [CLI, ...words], {
      env: { ...environment, ...settings },
      stdio: ['pipe', stdout, 'pipe'],
    });
    child.output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', (chunk) => (child.output += chunk));
    }
    child.status = once(child, 'close').then(([status, signal]) => status ?? signal);
    child.end = (signal) => {
      child.kill(signal);
      return child.status;
    };
    onStop(() => child.end('SIGKILL'));
    return child;
  }

  let admin;
  async function signInAdmin(server) {
    await run(['create-admin', ADMIN.email], { ADMIN_PASSWORD: ADMIN.password }).status;
    return logIn(server, ADMIN);
  }

  /** A running `serve` that the test clients can call. `start()` runs it again once it has ended. */
  async function serve(settings) {
    const server = {
      clock: Date,
      onStop,
      admin: () => (admin ??= signInAdmin(server)),
      async start() {
        const child = (server.process = run(['serve'], settings));
        server.url = await eventually(() => {
          if (child.exitCode !== null) throw new Error(`The server ended: ${child.output}`);
          return /running at (http:\/\/[\d.:]+)/.exec(child.output)?.[1];
        });
      },
    };
    await server.start();
    return server;
  }

  return { folder, environment, run, serve };
}
