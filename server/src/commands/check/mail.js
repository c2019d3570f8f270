import nodemailer from 'nodemailer';
import { mailFolder } from '../../platform/mail/savedMail.js';
import { smtpOptions } from '../../platform/mail/transport.js';

const verify = (options) => nodemailer.createTransport(options).verify();

const lacksTls = ({ code, command }) => code === 'ETLS' && command === 'STARTTLS';

/** Signs in as a delivery would, and gives whether that was under TLS. */
async function signIn(options) {
  if (options.secure || options.requireTLS) return verify(options);
  if (!options.ignoreTLS) {
    const secure = await verify({ ...options, requireTLS: true }).catch((error) => {
      if (!lacksTls(error)) throw error;
    });
    if (secure) return true;
  }
  await verify(options);
  return false;
}

function troubleOf(error) {
  if (error.code === 'EAUTH') return 'refuses the user name or password in SMTP_URL';
  if (lacksTls(error)) return 'offers no TLS, so the password was not sent';
  if (/certificate/i.test(error.message)) {
    return 'has a certificate that is not trusted. NODE_EXTRA_CA_CERTS can name your own authority';
  }
  return 'cannot be reached. Check its port, and smtp:// against smtps://';
}

export async function checkMail(settings) {
  if (!settings.smtpUrl) {
    return { off: `SMTP_URL is not set, so e-mails are only saved in ${mailFolder(settings)}` };
  }
  const options = smtpOptions(settings.smtpUrl);
  const { host } = new URL(settings.smtpUrl);
  const secure = await signIn(options).catch((error) => {
    throw new Error(`${host} ${troubleOf(error)} (${error.message})`);
  });
  const answer = `${host} ${options.auth ? 'accepts the password' : 'answers'} ${secure ? 'under' : 'without'} TLS`;
  if (/@localhost\b/.test(settings.mailFrom)) {
    throw new Error(`${answer}, but MAIL_FROM is at localhost, which mailboxes refuse`);
  }
  return { ok: answer };
}
