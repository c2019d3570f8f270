import { addressOf, createInstallation } from '../../server/test/support/command.js';

/** For `journey`'s `start`: a real command on an empty folder. The server's `run` runs another. */
export const installed = (command) => async () => {
  const { run, remove } = await createInstallation();
  const address = await addressOf(run([command])).catch(async (error) => {
    await remove();
    throw error;
  });
  return { ...address, run, stop: remove };
};
