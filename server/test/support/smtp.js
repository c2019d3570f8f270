import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const PASSWORD = 'the-smtp-password';

/**
 * A local SMTP server with the `notices` and other `mails` that it took, and the `settings` that reach it. Its `fault`
 * may be `refusing` or `silent`; after `close()` nothing listens on its port until `open()`.
 */
export async function mailServer(t, fault = null) {
  let smtp;
  let port = 0;
  const inbox = {
    fault,
    mails: [],
    notices: [],
    /** Each recipient that a sender has named. `answers` gives some a status, or 'never'. */
    asked: [],
    answers: {},
    signIns: 0,
    password: PASSWORD,
    recipients: () =>
      inbox.mails.flatMap(({ rcptTo }) => rcptTo.map(({ address }) => address)).sort(),
    async open() {
      smtp = new SMTPServer({
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onConnect(_session, done) {
          if (inbox.fault !== 'silent') done(inbox.fault && new Error('Down for now'));
        },
        onAuth({ username, password }, _session, done) {
          inbox.signIns++;
          done(null, { user: password === PASSWORD && username });
        },
        onRcptTo({ address }, _session, done) {
          inbox.asked.push(address);
          const responseCode = inbox.answers[address];
          if (responseCode === 'never') return;
          done(responseCode && Object.assign(new Error('Not now'), { responseCode }));
        },
        async onData(stream, { envelope: { rcptTo } }, done) {
          const mail = { ...(await simpleParser(stream)), rcptTo };
          (mail.headers.has('list') ? inbox.notices : inbox.mails).push(mail);
          done();
        },
      });
      // A sender that is killed resets its connection.
      smtp.on('error', () => {});
      await new Promise((resolve) => smtp.listen(port, '127.0.0.1', resolve));
      ({ port } = smtp.server.address());
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  await inbox.open();
  t.after(inbox.close);
  inbox.settings = {
    SMTP_URL: `smtp://trips:${PASSWORD}@127.0.0.1:${port}`,
    MAIL_FROM: 'Trips <trips@example.com>',
  };
  return inbox;
}
