import { addressOf, createInstallation } from '../../server/test/support/command.js';

/** For `journey`'s `start`: a real command on an empty folder. The server's `run` runs another. */
export const installed = (command) => async () => {
  const { run, remove } = await createInstallation();
  return { ...(await addressOf(run([command]))), run, stop: remove };
};
