import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { id, LIMITS, MINUTE, phrase } from '#core';
import { describeError, forbidden, notFound, parseInput, tooMany } from './errors.js';
import { languageOf } from './languageOf.js';
import { scaled } from './limits.js';
import { securityHeaders } from './securityHeaders.js';

/** Values for a route's `roles`, besides a list of roles. SIGNED_IN admits a user with no role. */
export const ANYONE = 'anyone';
export const SIGNED_IN = 'signed-in';
export const EVERY_ROLE = ['passenger', 'driver', 'admin'];

/**
 * A route's options. `body` and `query` are parsed by their contracts. `reply` is the contract of
 * its JSON reply; with none, a handler that returns nothing answers 204. `limit` is
 * `{max, window}` for each user, or for each address on an open route. `upload` describes
 * a form for `readUpload`, and `produces` lists the types of a reply that has no contract.
 */
export function route({ roles, body, query, reply, limit, upload, produces }) {
  return {
    schema: {
      ...(body && { body }),
      ...(query && { querystring: query }),
      ...(reply && { response: { 200: reply } }),
    },
    config: { roles, limit, upload, produces },
  };
}

/** The Fastify instance. Its log has no request lines, and of an error only what names it. */
export function createHttpServer(settings) {
  const err = ({ name, code, message, stack }) => ({ type: name, code, message, stack });
  const app = Fastify({
    // The logger's own stream would hang the process when the disk under the log is full.
    logger: { level: settings.logLevel, serializers: { err }, stream: process.stdout },
    logController: new LogController({ disableRequestLogging: true }),
    // An id that is too long is then simply not found.
    routerOptions: { maxParamLength: 2000 },
    trustProxy: settings.trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 300_000,
    // Calls that arrive on open connections while the server drains are still answered.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.addHook('onRequest', securityHeaders(settings));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  app.setValidatorCompiler(({ schema }) => (input) => ({ value: parseInput(schema, input) }));
  // Only tests check replies against their contracts: it adds a sixth to the busiest read.
  app.setSerializerCompiler(() => JSON.stringify);
  app.removeContentTypeParser('text/plain');
  return app;
}

function sendError(error, request, reply) {
  const { status, body } = describeError(error, request.log, languageOf(request));
  return reply.code(status).send(body);
}

const tryAgainIn = (ms) =>
  ms < MINUTE
    ? phrase('Too many tries. Try again in {count, plural, one {# second} other {# seconds}}', {
        count: Math.ceil(ms / 1000),
      })
    : phrase('Too many tries. Try again in {count, plural, one {# minute} other {# minutes}}', {
        count: Math.ceil(ms / MINUTE),
      });

/** Puts every route added afterwards behind sign-in, its roles and its rate limit. */
export async function guardRoutes(app, { settings, authenticate }) {
  app.decorateRequest('user', null);

  app.addHook('onRoute', (options) => {
    const { limit } = options.config ?? {};
    if (limit) {
      options.config.rateLimit = { max: scaled(settings, limit.max), timeWindow: limit.window };
    }
    const { handler } = options;
    if (options.schema && !options.schema.response) {
      options.handler = async (request, reply) => {
        const payload = await handler(request, reply);
        // A handler that sent a file or a page itself also resolves to nothing.
        if (payload === undefined && (reply.sent || reply.raw.headersSent)) return reply;
        return payload ?? reply.code(204).send();
      };
    }
  });
  await app.register(rateLimit, {
    global: false,
    // One IPv6 subscriber has a whole network of addresses, which count as one.
    keyGenerator: (request) => request.user?.id ?? rateLimit.normalizeIP(request.ip),
    errorResponseBuilder: (_request, { ttl }) => tooMany(tryAgainIn(ttl)),
  });

  app.addHook('onRequest', async (request) => {
    const { headers, params } = request;
    // Clients often label an empty body, which is then no body of that type.
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
      delete headers['content-type'];
    }
    if (request.is404) return;

    const { roles = EVERY_ROLE } = request.routeOptions.config;
    if (roles !== ANYONE) {
      request.user = await authenticate(/^Bearer +(\S+)$/i.exec(headers.authorization)?.[1]);
      const { role } = request.user;
      if (roles !== SIGNED_IN && !roles.includes(role)) {
        throw forbidden(
          role ? phrase('Your account cannot do this') : phrase('Choose Passenger or Driver first'),
        );
      }
    }
    for (const name in params) {
      if (name !== '*' && !id.safeParse(params[name]).success) throw notFound();
    }
  });
}
