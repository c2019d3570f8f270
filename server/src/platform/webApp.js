import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { ANYONE } from './http.js';

const BUILD = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const FILE_NAME = /\.(\w{2,5}|webmanifest)$/;
const open = { config: { roles: ANYONE } };

export const hasWebApp = (build = BUILD) => existsSync(join(build, 'index.html'));

/** Serves the web build under /app/. A path that names no file is one of the app's screens. */
export async function serveWebApp(app, build = BUILD) {
  for (const path of ['/', '/app']) {
    app.get(path, open, (_request, reply) => reply.redirect('/app/'));
  }
  if (!hasWebApp(build)) {
    app.get('/app/*', open, (_request, reply) =>
      reply.code(404).send('The API is running, but the web app has not been built.'),
    );
    return;
  }

  await app.register(fastifyStatic, {
    root: build,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.headers({
        'cache-control': HASHED_NAME.test(path)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
        // The first screen's address has no final slash, so it lies outside the worker's folder.
        'service-worker-allowed': '/app',
      }),
  });
  app.get('/app/*', open, ({ params }, reply) =>
    reply.sendFile(FILE_NAME.test(params['*']) ? params['*'] : 'index.html'),
  );
}
