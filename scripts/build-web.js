// Builds the web app into app/dist, with compressed copies, unless its sources are unchanged.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { APP_DIR, runExpo } from './expo.js';

const DIST = join(APP_DIR, 'dist');
const STAMP = join(DIST, '.sources');
const SOURCES = [
  ...readdirSync(APP_DIR).filter((name) => /\.(js|css)$/.test(name)),
  'assets',
  'public',
  'src',
  '../core/locales',
  '../core/src',
  '../package-lock.json',
  '../scripts/serviceWorker.js',
];

const filesAt = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesAt(join(path, name)))
    : [path];

const fingerprint = SOURCES.flatMap((source) => filesAt(join(APP_DIR, source)))
  .reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256'))
  .digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== fingerprint) {
  await runExpo(['export', '--platform', 'web', '--output-dir', 'dist'], { WEB_BASE_PATH: '/app' });
  await (await import('./serviceWorker.js')).writeServiceWorker(DIST);
  for (const file of filesAt(DIST).filter((name) => /\.(js|css|ttf)$/.test(name))) {
    const content = readFileSync(file);
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(content, { params }));
  }
  writeFileSync(STAMP, fingerprint);
}
