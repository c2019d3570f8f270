// Runs the demo on this computer's LAN address, and Expo's dev server for a phone beside it.
import { fork } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { runExpo } from './expo.js';

const host =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!host) throw new Error('This computer is on no network. Join the Wi-Fi that the phone is on.');

const url = `http://${host}:${process.env.PORT ?? 4000}`;
const demo = fork(new URL('../server/src/cli.js', import.meta.url), ['demo'], {
  env: { ...process.env, HOST: host, PUBLIC_URL: url },
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
});
try {
  await runExpo(['start'], { EXPO_PUBLIC_SERVER_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host });
} finally {
  demo.kill();
}
