import { checkPaypalKeys } from '../../payments/index.js';
import { readSettings } from '../../platform/settings.js';
import { checkDatabase } from './database.js';
import { checkMail } from './mail.js';
import { checkPublicUrl } from './publicUrl.js';

async function checkPaypal({ paypal }) {
  if (!paypal) return { off: 'PAYPAL_CLIENT_ID is not set, so Pay Now is not offered' };
  await checkPaypalKeys(paypal);
  return { ok: `${new URL(paypal.baseUrl).host} accepts the keys` };
}

/** Each gives `{ok}` or, for what is not set up, `{off}`, and throws what is wrong. */
const CHECKS = {
  Database: checkDatabase,
  Mail: checkMail,
  PayPal: checkPaypal,
  PUBLIC_URL: checkPublicUrl,
};

/** Tries everything that the settings name. It changes nothing, and sends no mail. */
export async function run() {
  const settings = readSettings(process.env);
  const findings = Object.entries(CHECKS).map(([name, check]) => [
    name,
    check(settings).catch(({ message }) => ({ FAILED: message })),
  ]);
  for (const [name, finding] of findings) {
    const [[verdict, detail]] = Object.entries(await finding);
    console.log(`${verdict.padEnd(8)}${name.padEnd(12)}${detail.replace(/\s+/g, ' ')}`);
    if (verdict === 'FAILED') process.exitCode = 1;
  }
}
