import { addressOf, createInstallation } from '../../server/test/support/command.js';

/** For `journey`'s `start`: the real `serve` command on an empty folder. `run` runs another. */
export async function serveEmpty() {
  const { run, remove } = await createInstallation();
  return { ...(await addressOf(run(['serve']))), run, stop: remove };
}
