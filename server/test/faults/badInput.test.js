import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { errorReply } from '#core';
import { createCallers, createScene, pathOf } from '../access/scene.js';
import { ACCESS } from '../access/table.js';
import { CALLERS, OK } from '../access/callers.js';
import { createClient, eventually } from '../support/client.js';
import { createPassenger, quotedTrip } from '../support/people.js';
import { startServer } from '../support/server.js';
import { form, JPEG, PDF } from '../support/uploads.js';
import { damaged, junk, junkFields, junkText } from './junk.js';

// Each call starts from a good one in the access table, which lists every route, and spoils a part
// of it. So junk gets past the first check and reaches the rules and the database.
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS = Number(process.env.FUZZ_RUNS ?? 40);
const ENDS_ITS_TOKEN = ['POST /auth/logout', 'PUT /me/password', 'DELETE /me'];
const TYPES = ['application/json', 'multipart/form-data', 'multipart/form-data; boundary=x', ';'];

const server = await startServer({ paypal: true });
after(() => server.stop());
const callers = await createCallers(server);
const { paths, components } = await callers.anonymous.get('/openapi.json');

const forAll = (arbitrary, check, numRuns = RUNS) =>
  fc.assert(fc.asyncProperty(arbitrary, check), { seed: SEED, numRuns, endOnFailure: true });
const inUrl = (text) => encodeURIComponent(text.toWellFormed());

/** The JSON Schemas of a route's query parameters and body fields, by name. */
function fieldsOf(method, pattern) {
  const { parameters = [], requestBody } =
    paths[pattern.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()] ?? {};
  const [{ schema = {} } = {}] = Object.values(requestBody?.content ?? {});
  const body = components.schemas[schema.$ref?.split('/').at(-1)] ?? schema;
  const inQuery = parameters.filter((parameter) => parameter.in === 'query');
  return {
    query: Object.fromEntries(inQuery.map((parameter) => [parameter.name, parameter.schema])),
    body: Object.assign({}, ...(body.oneOf ?? [body]).map(({ properties }) => properties)),
  };
}

function assertAnswered({ status, body }) {
  assert.ok(status < 500, `answered ${status}`);
  if (status >= 400 && body && !Buffer.isBuffer(body)) errorReply.parse(body);
}

const firstOfEachRoute = ACCESS.filter(
  ([route], index) => ACCESS.findIndex(([other]) => other === route) === index,
);
for (const [route, statuses, names = '', makeBody] of firstOfEachRoute) {
  test(`junk never breaks ${route}`, async () => {
    const [method, pattern] = route.split(' ');
    const allowed = ['driver', 'passenger', 'pending', 'admin'].find(
      (name) => statuses[CALLERS.indexOf(name)] === OK,
    );
    const caller = ENDS_ITS_TOKEN.includes(route)
      ? await createPassenger(server)
      : callers[allowed ?? 'anonymous'];
    const scene = createScene(server, callers);
    const path = await pathOf(pattern, names, scene);
    const good = await makeBody?.(scene, caller);
    const fields = fieldsOf(method, pattern);
    const send = async (to, body) => assertAnswered(await caller.call(method, to, body));

    if (/[:*]/.test(pattern)) {
      const spoil = (text) => pattern.replace(/:\w+|\*/g, `x${inUrl(text)}`);
      await forAll(junkText, (text) => send(spoil(text), good), RUNS / 4);
    }
    if (Object.keys(fields.query).length) {
      await forAll(fc.array(junkFields(fields.query, junkText), { maxLength: 2 }), (queries) => {
        const pairs = queries
          .flatMap(Object.entries)
          .map(([name, text]) => `${name}=${inUrl(text)}`);
        return send(`${path.split('?')[0]}?${pairs.join('&')}`);
      });
    }
    if (method === 'GET') return send(path);

    const raw = fc.tuple(fc.constantFrom(...TYPES), fc.oneof(junkText, junk.map(JSON.stringify)));
    await forAll(
      raw,
      async ([type, body]) => {
        const headers = { authorization: `Bearer ${caller.token}`, 'content-type': type };
        const response = await fetch(server.url + path, { method, headers, body });
        assertAnswered({ status: response.status, body: await response.json().catch(() => null) });
      },
      RUNS / 4,
    );
    if (good instanceof FormData) {
      const { file: _good, ...typed } = Object.fromEntries(good);
      const { file: _schema, ...others } = fields.body;
      const files = fc.oneof(damaged(JPEG), damaged(Buffer.from(PDF)), fc.uint8Array());
      const changes = fc.option(junkFields(others, junkText), { freq: 2 });
      await forAll(fc.tuple(files, changes, junkText), ([bytes, changed, name]) =>
        send(path, form(bytes, { ...typed, ...changed }, name)),
      );
    } else if (good) {
      // A repeated key would be answered from the first call.
      const spoil = (changed) => ({ ...good, clientKey: randomUUID(), ...changed });
      const runs = Math.ceil((RUNS * Object.keys(fields.body).length) / 4);
      await forAll(junkFields(fields.body), (changed) => send(path, spoil(changed)), runs);
    }
  });
}

test('junk never breaks message:send, and other events are ignored', async () => {
  const { driver, request } = await quotedTrip(server);
  const socket = await driver.connect();
  const line = () => ({
    clientKey: randomUUID(),
    requestId: request.id,
    driverId: driver.id,
    text: 'Hello',
  });
  const payloads = fc.oneof(
    junk,
    fc.uint8Array(),
    junkFields(line()).map((changed) => ({ ...line(), ...changed })),
  );
  const names = fc.constantFrom('error', 'offer:new', '__proto__', '', 7, 'message:send');

  await forAll(
    fc.tuple(payloads, names),
    async ([payload, name]) => {
      socket.emit(name, payload, payload);
      const { id, error } = await socket.timeout(60_000).emitWithAck('message:send', payload);
      assert.ok(id || !['server_error', 'unavailable'].includes(errorReply.parse(error).code));
    },
    RUNS * 4,
  );
  assert.ok((await socket.emitWithAck('message:send', line())).id);
});

test('junk in a handshake or in a frame costs only that socket', async () => {
  const bystander = await callers.passenger.connect();
  await forAll(junk, (token) =>
    assert.rejects(
      createClient(server).connect({ auth: { token } }),
      ({ data }) => data.status === 401,
    ),
  );
  const starts = fc.constantFrom(
    '',
    '0',
    '2',
    '21',
    '3',
    '4',
    '51-',
    '61-',
    '2/other,',
    '2["message:send",',
  );
  await forAll(fc.tuple(starts, junk), async ([start, value]) => {
    const socket = await callers.passenger.connect();
    socket.io.engine.send(start + JSON.stringify(value));
    let answered = false;
    socket.emit('message:send', {}, () => (answered = true));
    await eventually(() => answered || socket.disconnected);
    socket.close();
  });
  assert.equal((await bystander.emitWithAck('message:send', {})).error.code, 'bad_input');
});
