import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import * as core from '#core';
import { ANYONE, route } from './http.js';
import { operationOf } from './operations.js';

const { version } = createRequire(import.meta.url)('../../../package.json');

/** Core's contracts keep their own names in the description. */
function namedContracts() {
  const registry = z.registry();
  for (const [id, contract] of Object.entries(core)) {
    if (/(Body|Reply)$/.test(id) && !registry.has(contract)) registry.add(contract, { id });
  }
  return registry;
}

function override({ jsonSchema }) {
  if (jsonSchema.default === null) delete jsonSchema.default;
  // Replies may gain fields.
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
}

/** The plugin gives each contract twice, as sent and as read. Bodies and replies keep one form. */
function withOneFormEach(document) {
  const schemas = Object.entries(document.components.schemas).filter(([name]) =>
    /(BodyInput|Reply)$/.test(name),
  );
  const components = { ...document.components, schemas: Object.fromEntries(schemas) };
  return JSON.stringify({ ...document, components }).replaceAll('BodyInput"', 'Body"');
}

/** Serves the OpenAPI description of every route that is declared with `route` from here on. */
export async function serveOpenApi(app, settings) {
  const options = { schemaRegistry: namedContracts(), zodToJsonConfig: { override } };
  const fromZod = createJsonSchemaTransform(options);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Private Driver', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (given) => fromZod({ ...given, schema: operationOf(given.route) }),
    transformObject: createJsonSchemaTransformObject(options),
  });

  let text;
  const type = 'application/json';
  app.get('/openapi.json', route({ roles: ANYONE, produces: [type] }), (_request, reply) => {
    text ??= withOneFormEach({ ...app.swagger(), servers: [{ url: settings.publicUrl }] });
    return reply.type(type).send(text);
  });
}
