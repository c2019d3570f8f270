import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { eventually } from './client.js';
import { freshPostgresDatabase } from './database.js';

export const CLI = fileURLToPath(new URL('../../src/cli.js', import.meta.url));

/** An empty installation. `run(words, settings)` runs the real command on it. */
export async function createInstallation() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'private-driver-'));
  const database = await freshPostgresDatabase();
  const children = [];

  function run(words, settings) {
    const env = { DATA_DIR, DATABASE_URL: database?.url, PORT: 0, LOG_LEVEL: 'info', ...settings };
    const child = Object.assign(spawn(process.execPath, [CLI, ...words], { env }), { output: '' });
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => (child.output += chunk));
    }
    child.status = once(child, 'close').then(([status]) => status);
    children.push(child);
    return child;
  }

  async function remove() {
    for (const child of children) child.kill('SIGKILL');
    await database?.drop();
    await rm(DATA_DIR, { recursive: true, force: true });
  }

  return { run, remove };
}

export const addressOf = async (child) => ({
  url: await eventually(() => /running at (http:\/\/[\d.:]+)/.exec(child.output)?.[1]),
});
