import nodemailer from 'nodemailer';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import { isLoopback } from '../loopback.js';

export { mailFolder } from './savedMail.js';

const SMTP_TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 15_000, socketTimeout: 30_000 };
/** A server that answers a byte at a time would pass those timeouts for ever. */
export const LONGEST_DELIVERY = 90_000;

/** nodemailer's options for SMTP_URL. A password leaves this machine only under TLS. */
export function smtpOptions(smtpUrl) {
  const options = { ...SMTP_TIMEOUTS, ...parseConnectionUrl(smtpUrl) };
  const travels = options.auth && !isLoopback(options.host ?? 'localhost');
  return travels ? { ...options, requireTLS: true } : options;
}

/** A 5xx for the recipient or the message. One for the sign-in or the sender can be mended. */
export const isFinalRefusal = ({ responseCode, command }) =>
  responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);

/** The encoder knows only CRLF as the end of a line, and would break short ones at random. */
const withCrlf = (body) => body.replace(/\r?\n/g, '\r\n');

const messageOf = ({ id, recipient, subject, text, html, attachments, headers }, from) => ({
  from,
  to: { address: recipient },
  // A mail that is sent again after a crash keeps its id, so mail programs show it once.
  messageId: `<${id}@private-driver>`,
  subject,
  text: withCrlf(text),
  html: withCrlf(html),
  attachments: JSON.parse(attachments ?? '[]'),
  headers,
});

/**
 * Delivers outbox rows: over SMTP, or else to `save(mail, bytes)`. With `keptConnections`, that
 * many connections stay open between mails.
 */
export function createTransport({ smtpUrl, mailFrom }, { save, keptConnections }) {
  const pool = keptConnections && { pool: true, maxConnections: keptConnections, maxRequeues: 0 };
  const mailer = nodemailer.createTransport(
    smtpUrl ? { ...smtpOptions(smtpUrl), ...pool } : { streamTransport: true, buffer: true },
  );

  return {
    async deliver(mail) {
      const message = messageOf(mail, mailFrom);
      if (!smtpUrl) return save(mail, (await mailer.sendMail(message)).message);
      await mailer.sendMail({ ...message, signal: AbortSignal.timeout(LONGEST_DELIVERY) });
    },
    close: () => mailer.close(),
  };
}
