// Installs the project's packages, unless they are all there.
import { spawnSync } from 'node:child_process';

const npm = (words, stdio) => spawnSync(`npm ${words}`, { shell: true, stdio }).status;

if (npm('ls --include=dev', 'ignore') !== 0) {
  console.error('Installing packages and building the web app. This takes a few minutes, once.');
  // stdout stays free for the command that asked, such as `npm pack`.
  process.exitCode = npm('ci --include=dev', ['ignore', process.stderr, process.stderr]) ?? 1;
}
