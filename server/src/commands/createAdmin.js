import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { signUpBody } from '#core';
import { createAdmin } from '../accounts/index.js';
import { systemClock } from '../platform/clock.js';
import { openDatabase } from '../platform/database/index.js';
import { readSettings, SetupError } from '../platform/settings.js';

/** Reads one line without showing it. */
async function askPassword() {
  const lines = createInterface({
    input: process.stdin,
    output: new Writable({ write: (_chunk, _encoding, done) => done() }),
    terminal: process.stdin.isTTY,
  });
  process.stdout.write('Password: ');
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  process.stdout.write('\n');
  return value;
}

function checked(field, value, name) {
  const { data, error } = signUpBody.shape[field].safeParse(value);
  if (error) throw new SetupError(`${name}: ${error.issues[0].message}`);
  return data;
}

export async function run(address) {
  const settings = readSettings(process.env);
  const email = checked('email', address, 'EMAIL');
  const typed = process.env.ADMIN_PASSWORD || (await askPassword());
  const password = checked('password', typed, 'The password (ADMIN_PASSWORD)');

  const db = await openDatabase(settings, console);
  try {
    if (!(await createAdmin({ db, clock: systemClock }, { email, password }))) {
      throw new SetupError(`${email} belongs to a user who is not an administrator`);
    }
  } finally {
    await db.destroy();
  }
  console.log(`${email} can now sign in as an administrator`);
}
