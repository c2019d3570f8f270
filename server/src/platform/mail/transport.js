import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import nodemailer from 'nodemailer';

const SMTP_TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

/** The encoder knows only CRLF as the end of a line, and would break short ones at random. */
const withCrlf = (body) => body.replace(/\r?\n/g, '\r\n');

export const mailFolder = (settings) => join(settings.dataDir, 'mail');

/** A function that delivers one outbox row: over SMTP, or else as a file in the mail folder. */
export function createTransport(settings) {
  const mailer = nodemailer.createTransport(
    settings.smtpUrl
      ? { url: settings.smtpUrl, ...SMTP_TIMEOUTS }
      : { streamTransport: true, buffer: true },
  );

  return async ({ id, recipient, subject, text, html }) => {
    const { message } = await mailer.sendMail({
      from: settings.mailFrom,
      to: { address: recipient },
      // A mail that is sent again after a crash keeps its id, so mail programs show it once.
      messageId: `<${id}@private-driver>`,
      subject,
      text: withCrlf(text),
      html: withCrlf(html),
    });
    if (settings.smtpUrl) return;

    const folder = mailFolder(settings);
    await mkdir(folder, { recursive: true });
    // Whoever watches the folder never sees half a mail.
    const draft = join(folder, `.${id}`);
    await writeFile(draft, message);
    await rename(draft, join(folder, `${Date.now()}-${id}.eml`));
  };
}
