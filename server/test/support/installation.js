import { createAdmin } from '../../src/accounts/index.js';
import { connect } from '../../src/platform/database/index.js';
import { readSettings } from '../../src/platform/settings.js';
import { addressOf, createInstallation } from './command.js';
import { logIn, PASSWORD } from './people.js';

export const ADMIN = { email: 'admin@example.com', password: PASSWORD };

/** `createInstallation` for one test, with `serve(settings)` to start a server process on it. */
export async function installation(t, common) {
  const { remove, ...installed } = await createInstallation({ RATE_LIMIT_SCALE: 1000, ...common });
  const { run } = installed;
  const cleanUps = [];
  t.after(async () => {
    for (const cleanUp of cleanUps) await cleanUp();
    await remove();
  });

  let admin;
  async function signInAdmin(server) {
    const db = connect(readSettings(server.environment), console);
    await createAdmin({ db, clock: Date }, ADMIN).finally(() => db.destroy());
    return logIn(server, ADMIN);
  }

  /** A server that the test clients can call. `start()` runs it again once its `process` has ended. */
  async function serve(settings) {
    const server = {
      clock: Date,
      environment: { ...installed.environment, ...settings },
      onStop: (cleanUp) => cleanUps.push(cleanUp),
      admin: () => (admin ??= signInAdmin(server)),
      async start() {
        server.process = run(['serve'], settings);
        Object.assign(server, await addressOf(server.process));
      },
    };
    await server.start();
    return server;
  }

  return { ...installed, serve };
}
