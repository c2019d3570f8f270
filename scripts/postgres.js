import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const INSTALLATIONS = '/usr/lib/postgresql';

async function newestPrograms() {
  const versions = await readdir(INSTALLATIONS).catch(() => []);
  if (!versions.length) {
    throw new Error(`No PostgreSQL in ${INSTALLATIONS}. Install it: apt-get install postgresql`);
  }
  return join(INSTALLATIONS, String(Math.max(...versions)), 'bin');
}

/** PostgreSQL refuses to run as root, so root runs it as the package's own user. */
async function owner() {
  if (process.getuid() !== 0) return null;
  const number = async (flag) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await number('-u'), gid: await number('-g') };
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/**
 * Starts a throw-away PostgreSQL on loopback. `stop`, `start` and `restart` keep its port and data,
 * and `remove` ends it for good. Unless `durable`, it skips flushing to disk.
 */
export async function startPostgres({ durable = true } = {}) {
  const [programs, user, port] = await Promise.all([newestPrograms(), owner(), freePort()]);
  const folder = await mkdtemp(join(tmpdir(), 'private-driver-postgres-'));
  if (user) await chown(folder, user.uid, user.gid);
  const tool = (name, ...flags) =>
    run(join(programs, name), ['-D', join(folder, 'data'), ...flags], { ...user, cwd: folder });

  const options = `-h 127.0.0.1 -p ${port} -k "" -c max_connections=300 -c fsync=${durable}`;
  const start = () => tool('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
  const stop = (mode = 'fast') => tool('pg_ctl', 'stop', '-w', '-m', mode);

  await tool('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    restart: (mode) => stop(mode).then(start),
    async remove() {
      // It may have been stopped already.
      await stop('immediate').catch(() => {});
      await rm(folder, { recursive: true, force: true });
    },
  };
}
