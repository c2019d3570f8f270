import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { simpleParser } from 'mailparser';
import { freePort } from '../../../scripts/postgres.js';
import { eventually } from './client.js';

const EXIM = '/usr/sbin/exim4';
const PASSWORD = 'the-exim-password';
const NOBODY = 65534;

/** Its only router writes to a folder, so no mail can leave. AUTH is offered only under TLS. */
const configuration = ({ folder, port, uid, gid }) => `
exim_user = ${uid}
exim_group = ${gid}
primary_hostname = localhost
keep_environment =
spool_directory = ${folder}/spool
log_file_path = ${folder}/%slog
local_interfaces = 127.0.0.1.${port}
tls_certificate = ${folder}/certificate.pem
tls_privatekey = ${folder}/key.pem
tls_advertise_hosts = *
auth_advertise_hosts = \${if def:tls_in_cipher {*}{}}
acl_smtp_rcpt = recipients

begin acl
recipients:
  deny !authenticated = *
  deny local_parts = unknown
  accept

begin routers
everyone:
  driver = accept
  transport = folder

begin transports
folder:
  driver = appendfile
  directory = ${folder}/inbox
  maildir_format
  user = ${uid}
  group = ${gid}

begin authenticators
plain:
  driver = plaintext
  public_name = PLAIN
  server_prompts = :
  server_condition = \${if and {{eq{$auth2}{trips}}{eq{$auth3}{${PASSWORD}}}}}
`;

async function listens(port) {
  const socket = connect(port, '127.0.0.1');
  const connected = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return connected;
}

/**
 * Debian's Exim on loopback, with STARTTLS and a password, in a folder of its own. `settings` reach
 * it and trust its certificate, and `mails()` are those delivered.
 */
export async function eximServer(t) {
  const folder = await mkdtemp(join(tmpdir(), 'private-driver-exim-'));
  const inside = (name) => join(folder, name);
  // Exim never delivers as root.
  const user = process.getuid()
    ? { uid: process.getuid(), gid: process.getgid() }
    : { uid: NOBODY, gid: NOBODY };
  const port = await freePort();
  await chown(folder, user.uid, user.gid);
  await writeFile(inside('exim.conf'), configuration({ folder, port, ...user }), { mode: 0o644 });
  const selfSigned =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=localhost ' +
    '-addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem';
  await promisify(execFile)('openssl', selfSigned.split(' '), { cwd: folder, ...user });

  const exim = spawn(EXIM, ['-C', inside('exim.conf'), '-bdf'], { cwd: folder, ...user });
  let complaints = '';
  exim.stderr.on('data', (chunk) => (complaints += chunk));
  const ended = once(exim, 'exit');
  t.after(async () => {
    exim.kill();
    await ended;
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  });
  await eventually(() => {
    if (exim.exitCode !== null) throw new Error(`Exim ended: ${complaints}`);
    return listens(port);
  });

  return {
    password: PASSWORD,
    settings: {
      SMTP_URL: `smtp://trips:${PASSWORD}@127.0.0.1:${port}`,
      MAIL_FROM: 'Trips <trips@example.com>',
      NODE_EXTRA_CA_CERTS: inside('certificate.pem'),
    },
    async mails() {
      const names = await readdir(inside('inbox/new')).catch(() => []);
      return Promise.all(
        names.map(async (name) => simpleParser(await readFile(inside(`inbox/new/${name}`)))),
      );
    },
  };
}
