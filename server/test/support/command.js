import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { eventually } from './client.js';
import { freshPostgresDatabase } from './database.js';

export const CLI = fileURLToPath(new URL('../../src/cli.js', import.meta.url));

/**
 * An empty installation in `folder`, on which `run` runs the real command. `common` are settings
 * for every run; a blank DATABASE_URL among them means SQLite, whatever the other tests use.
 */
export async function createInstallation(common = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'private-driver-'));
  const database = 'DATABASE_URL' in common ? null : await freshPostgresDatabase();
  const environment = {
    DATA_DIR: join(folder, 'data'),
    DATABASE_URL: database?.url,
    PORT: 0,
    LOG_LEVEL: 'info',
    ...common,
  };
  const children = [];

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
    children.push(child);
    return child;
  }

  async function remove() {
    await Promise.all(children.map((child) => child.end('SIGKILL')));
    await database?.drop();
    await rm(folder, { recursive: true, force: true });
  }

  return { folder, environment, run, remove };
}

export const addressOf = async (child) => ({
  url: await eventually(() => {
    if (child.exitCode !== null) throw new Error(`The server ended: ${child.output}`);
    return /running at (http:\/\/[\d.:]+)/.exec(child.output)?.[1];
  }),
});
