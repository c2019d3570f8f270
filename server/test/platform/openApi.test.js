import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { z } from 'zod';
import { createClient } from '../support/client.js';
import { createDriver, createPassenger, requestFields, sendQuote } from '../support/people.js';
import { startServer } from '../support/server.js';

const WEB_APP = ['GET /', 'GET /app', 'GET /app/*'];

const server = await startServer();
after(() => server.stop());
const anonymous = createClient(server);
const document = await anonymous.get('/openapi.json');
const operations = new Map(
  Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      `${method.toUpperCase()} ${path.replace(/\{(\w+)}/g, ':$1')}`,
      operation,
    ]),
  ),
);

const follow = (part) =>
  part.$ref?.split('/').reduce((node, key) => node[key], { '#': document }) ?? part;
const whole = (part) => JSON.parse(JSON.stringify(part, (_key, value) => value && follow(value)));
const readerOf = (part) => z.fromJSONSchema(whole(part).content['application/json'].schema);

test('every route of the API is described, each under a name of its own', () => {
  assert.deepEqual(new Set([...operations.keys(), ...WEB_APP]), server.routes);
  const names = new Set([...operations.values()].map(({ operationId }) => operationId));
  assert.equal(names.size, operations.size);
});

test('contracts keep their names, and every reference leads to one', () => {
  const named = Object.keys(document.components.schemas);
  assert.ok(named.includes('requestBody') && named.includes('requestReply'));
  for (const [, name] of JSON.stringify(document).matchAll(/"\$ref":"[^"]*\/(\w+)"/g)) {
    assert.ok(named.includes(name), name);
  }
});

test('it asks for a token exactly where the server does', async () => {
  for (const [route, { security, responses }] of operations) {
    const [method, path] = route.split(' ');
    const { status, body } = await anonymous.call(method, path);
    assert.equal(security.length > 0, status === 401, route);
    if (status === 401) readerOf(responses[401]).parse(body);
    if (status < 400) assert.ok(responses[status], route);
  }
});

test('real bodies and replies fit it, and a body with a field missing does not', async () => {
  const [passenger, driver] = await Promise.all([createPassenger(server), createDriver(server)]);
  const body = requestFields(server);
  const bodies = readerOf(operations.get('POST /requests').requestBody);
  bodies.parse(body);
  assert.ok(bodies.safeParse({ ...body, departAt: undefined }).error);

  const request = await passenger.post('/requests', body);
  for (const [route, reply] of [
    ['PUT /offers/:requestId/quote', await sendQuote(driver, request)],
    ['GET /requests/:id', await passenger.get(`/requests/${request.id}`)],
    ['GET /offers', await driver.get('/offers')],
    ['GET /driver', await driver.get('/driver')],
  ]) {
    readerOf(operations.get(route).responses[200]).parse(reply);
  }
});

test('uploads, files and queries are described', () => {
  const { content } = operations.get('POST /driver/documents').requestBody;
  assert.deepEqual(content['multipart/form-data'].schema.required, ['type', 'file']);

  const { parameters, responses } = operations.get('GET /files/:id');
  assert.deepEqual(Object.keys(responses[200].content), ['image/jpeg', 'application/pdf']);
  assert.deepEqual(
    parameters.map((parameter) => [parameter.name, parameter.in, parameter.required]),
    [
      ['size', 'query', false],
      ['id', 'path', true],
    ],
  );
});
