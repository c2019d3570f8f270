import { createRequire } from 'node:module';
import { z } from 'zod';
import * as core from '#core';
import { ANYONE, EVERY_ROLE, route, SIGNED_IN } from './http.js';

const { version } = createRequire(import.meta.url)('../../../package.json');

const CONTRACT_NAMES = new Map(
  Object.entries(core)
    .filter(([name]) => /(Body|Reply)$/.test(name))
    .map(([name, contract]) => [contract, name]),
);
const ERRORS = {
  400: 'Bad input; `fields` maps each field to its message',
  401: 'Not signed in',
  403: 'A route for another role, or a suspended account',
  404: 'No such thing, or one that the caller may not see',
  409: 'Wrong state',
  413: 'Too large',
  415: 'Not an accepted type',
  429: 'A rate or daily limit',
  503: 'The database, the disk or PayPal is not available; try again',
  default: 'Any other refusal or fault',
};

const ref = (kind, name) => ({ $ref: `#/components/${kind}/${name}` });
const json = (schema) => ({ 'application/json': { schema } });

/** Bodies and queries are described as they are sent, before trimming and defaults. */
function jsonSchema(contract, io = 'input') {
  const { $schema: _dialect, ...schema } = z.toJSONSchema(contract, {
    io,
    override({ jsonSchema: part }) {
      if (part.default === null) delete part.default;
      // Replies may gain fields.
      if (part.additionalProperties === false) delete part.additionalProperties;
    },
  });
  return schema;
}

function parametersOf({ url, schema }) {
  const { properties = {}, required = [] } = schema.querystring
    ? jsonSchema(schema.querystring)
    : {};
  return [
    ...[...url.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: jsonSchema(core.id),
    })),
    ...Object.entries(properties).map(([name, part]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema: part,
    })),
  ];
}

function formOf({ fields = z.object(), pdf }) {
  const { properties, required = [] } = jsonSchema(fields);
  const file = {
    type: 'string',
    format: 'binary',
    description: `A picture${pdf ? ' or a PDF' : ''} of at most ${core.LIMITS.fileBytes} bytes`,
  };
  const schema = {
    type: 'object',
    properties: { ...properties, file },
    required: [...required, 'file'],
  };
  return { 'multipart/form-data': { schema } };
}

/** The statuses that follow from how a route is declared. */
function refusalsOf({ method, url, schema, config: { roles, upload, limit } }) {
  const body = schema.body || upload;
  const possible = {
    400: body || schema.querystring,
    401: roles !== ANYONE,
    403: roles !== ANYONE,
    404: url.includes(':'),
    409: method !== 'GET',
    413: body,
    415: body,
    429: limit,
    503: true,
    default: true,
  };
  return Object.fromEntries(
    Object.keys(possible)
      .filter((status) => possible[status])
      .map((status) => [status, ref('responses', status)]),
  );
}

function callersOf(roles = EVERY_ROLE) {
  if (roles === ANYONE) return 'Open to anyone.';
  return roles === SIGNED_IN ? 'For anyone signed in.' : `For the roles: ${roles.join(', ')}.`;
}

/** One route's operation. `schemaOf(contract, io)` gives a schema or a reference to one. */
function operationOf(declared, schemaOf) {
  const { method, url, schema, config } = declared;
  const words = url.replaceAll(':', 'by/').match(/\w+/g);
  const body = schema.body ? json(schemaOf(schema.body)) : config.upload && formOf(config.upload);
  const reply = schema.response
    ? json(schemaOf(schema.response[200], 'output'))
    : config.produces && Object.fromEntries(config.produces.map((type) => [type, {}]));
  return {
    operationId:
      method.toLowerCase() + words.map((word) => word[0].toUpperCase() + word.slice(1)).join(''),
    tags: [words[0]],
    description: callersOf(config.roles),
    security: config.roles === ANYONE ? [] : [{ bearer: [] }],
    parameters: parametersOf(declared),
    ...(body && { requestBody: { required: true, content: body } }),
    responses: {
      [reply ? 200 : 204]: { description: 'Success', ...(reply && { content: reply }) },
      ...refusalsOf(declared),
    },
  };
}

function documentOf(routes, { publicUrl }) {
  const schemas = {};
  function schemaOf(contract, io) {
    const name = CONTRACT_NAMES.get(contract);
    if (!name) return jsonSchema(contract, io);
    schemas[name] ??= jsonSchema(contract, io);
    return ref('schemas', name);
  }

  const paths = {};
  for (const declared of routes) {
    const path = (paths[declared.url.replace(/:(\w+)/g, '{$1}')] ??= {});
    path[declared.method.toLowerCase()] = operationOf(declared, schemaOf);
  }
  const content = json(schemaOf(core.errorReply, 'output'));
  const responses = Object.fromEntries(
    Object.entries(ERRORS).map(([status, description]) => [status, { description, content }]),
  );
  return {
    openapi: '3.1.0',
    info: { title: 'Private Driver', version },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      schemas,
      responses,
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}

/** Serves the OpenAPI description of every route that is declared with `route` from here on. */
export function serveOpenApi(app, settings) {
  const routes = [];
  app.addHook('onRoute', ({ method, url, schema, config }) => {
    if (schema && method !== 'HEAD') routes.push({ method, url, schema, config });
  });

  let text;
  const type = 'application/json';
  app.get('/openapi.json', route({ roles: ANYONE, produces: [type] }), (_request, reply) =>
    reply.type(type).send((text ??= JSON.stringify(documentOf(routes, settings)))),
  );
}
