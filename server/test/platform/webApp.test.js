import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import test from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { createHttpServer } from '../../src/platform/http.js';
import { readSettings } from '../../src/platform/settings.js';
import { serveWebApp } from '../../src/platform/webApp.js';

const SCRIPT = 'index-0123456789abcdef0123456789abcdef.js';
const CODE = 'console.log("Private Driver");\n'.repeat(50);
const COPIES = { br: ['br', brotliCompressSync(CODE)], gzip: ['gz', gzipSync(CODE)] };

/** Serves a build of one page and one script, and gives a function that fetches from it. */
async function serveBuild(t) {
  const build = await mkdtemp(join(tmpdir(), 'private-driver-'));
  t.after(() => rm(build, { recursive: true }));
  await writeFile(join(build, 'index.html'), '<title>Private Driver</title>');
  for (const name of [SCRIPT, 'sw.js']) await writeFile(join(build, name), CODE);
  await writeFile(join(build, 'manifest.webmanifest'), '{}');
  for (const [ending, bytes] of Object.values(COPIES)) {
    await writeFile(join(build, `${SCRIPT}.${ending}`), bytes);
  }
  const app = createHttpServer(readSettings({}));
  await serveWebApp(app, build);
  return (url, headers) => app.inject({ url, headers });
}

test('a script goes out in the best encoding that the browser takes, to be kept for good', async (t) => {
  const get = await serveBuild(t);
  for (const [accepted, encoding] of [
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
    ['identity'],
  ]) {
    const { headers, rawPayload } = await get(`/app/${SCRIPT}`, { 'accept-encoding': accepted });
    assert.equal(headers['content-encoding'], encoding);
    assert.deepEqual(rawPayload, COPIES[encoding]?.[1] ?? Buffer.from(CODE));
    assert.match(headers['content-type'], /javascript/);
    assert.match(headers['cache-control'], /immutable/);
    assert.match(headers.vary, /accept-encoding/i);
  }
});

test('the service worker and the manifest are checked on each visit, and are allowed', async (t) => {
  const get = await serveBuild(t);
  for (const [name, type] of [
    ['sw.js', /javascript/],
    ['manifest.webmanifest', /^application\/manifest\+json/],
  ]) {
    const { headers } = await get(`/app/${name}`);
    assert.match(headers['content-type'], type);
    assert.equal(headers['cache-control'], 'no-cache');
  }
  const policy = (await get('/app/')).headers['content-security-policy'];
  assert.match(policy, /worker-src 'self'.*manifest-src 'self'/);
});

test('every screen gets the page, which is checked on each visit and has the security headers', async (t) => {
  const get = await serveBuild(t);
  for (const path of ['/app/', '/app/requests/123']) {
    const { body, headers } = await get(path, { 'accept-encoding': 'br' });
    assert.match(body, /<title>/);
    assert.equal(headers['cache-control'], 'no-cache');
    assert.match(headers['content-security-policy'], /frame-ancestors 'self'/);
    assert.equal((await get(path, { 'if-none-match': headers.etag })).statusCode, 304);
  }
  const missing = await get('/app/gone-0123456789abcdef0123456789abcdef.js');
  assert.deepEqual([missing.statusCode, missing.headers['cache-control']], [404, undefined]);
  assert.equal(missing.headers['x-content-type-options'], 'nosniff');
});
