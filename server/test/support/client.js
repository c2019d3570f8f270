import { io } from 'socket.io-client';

const PATIENCE = 120_000;

/** Polls until `read` gives something truthy, and returns that. */
export async function eventually(read, what = read.toString()) {
  for (const deadline = performance.now() + PATIENCE; performance.now() < deadline;) {
    const value = await read();
    if (value) return value;
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
  throw new Error(`Gave up waiting for ${what}`);
}

let callsMade = 0;
/** Where several servers share a database, calls and sockets take turns among them. */
const nextUrl = ({ url, urls = [url] }) => urls[callsMade++ % urls.length];

/**
 * Calls to a test server. `get`, `post` and the rest give the reply's body, and throw a refusal as
 * an error with `status`, `code`, `message` and `fields`. `call` gives `{status, headers, body}`
 * whatever the status. A body may be FormData.
 */
export function createClient(server, token, language) {
  async function call(method, path, body) {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(nextUrl(server) + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(language && { 'accept-language': language }),
        ...(json && { 'content-type': 'application/json' }),
      },
      body: json ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = headers.get('content-type')?.includes('json');
    return { status, headers, body: bytes.length ? (isJson ? JSON.parse(bytes) : bytes) : null };
  }

  const verb = (method) => async (path, body) => {
    const reply = await call(method, path, body);
    if (reply.status < 400) return reply.body;
    throw Object.assign(
      new Error(),
      { call: `${method} ${path}`, status: reply.status },
      reply.body,
    );
  };

  /** A connected socket. `received(name)` lists payloads so far; `waitFor(name, test)` finds one. */
  async function connect(options) {
    const socket = io(nextUrl(server), {
      transports: ['websocket'],
      auth: { token, language },
      forceNew: true,
      reconnection: false,
      ...options,
    });
    server.onStop(() => socket.close());
    socket.events = [];
    // An event from before this socket may still be on its way from the other server.
    const isLate = server.urls && server.lateEvents();
    socket.onAny(
      (name, payload) => isLate?.(name, payload) || socket.events.push({ name, payload }),
    );
    socket.received = (name) =>
      socket.events.filter((event) => event.name === name).map(({ payload }) => payload);
    socket.waitFor = (name, test = () => true) =>
      eventually(() => socket.received(name).find(test), name);
    await new Promise((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    return socket;
  }

  return {
    token,
    call,
    connect,
    /** The same client, asking for another language. */
    speaking: (other) => createClient(server, token, other),
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}
