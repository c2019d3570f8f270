#!/usr/bin/env node
import { SetupError } from './platform/settings.js';

const COMMANDS = {
  serve: {
    about: 'Serve the API and the web app',
    load: () => import('./commands/serve.js'),
  },
  demo: {
    about: 'The same, with demo data and simulated drivers, in a data folder of its own',
    load: () => import('./commands/demo.js'),
  },
  check: {
    about: "Try the database, the mail server, PayPal's keys and PUBLIC_URL",
    load: () => import('./commands/check/index.js'),
  },
  'create-admin': {
    operands: ['EMAIL'],
    about: 'Make an administrator, with the password in ADMIN_PASSWORD or typed in',
    load: () => import('./commands/createAdmin.js'),
  },
  backup: {
    operands: ['FOLDER'],
    about: 'Copy the SQLite database, uploads included, while the server runs',
    load: () => import('./commands/backup.js'),
  },
};

const USAGE = [
  'Usage: private-driver COMMAND\n',
  ...Object.entries(COMMANDS).map(
    ([name, { operands = [], about }]) => `  ${[name, ...operands].join(' ').padEnd(20)}${about}`,
  ),
].join('\n');

async function main([name, ...given]) {
  if (['help', '--help', '-h'].includes(name)) return console.log(USAGE);
  const { operands = [], load } = COMMANDS[name] ?? {};
  if (!load || given.length !== operands.length) throw new SetupError(USAGE);
  const { run } = await load();
  return run(...given);
}

// A log line that cannot be written is lost, and the server carries on.
process.stdout.on('error', () => {});

try {
  await main(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
