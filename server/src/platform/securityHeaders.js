import helmet from 'helmet';

const HOST = /^[\w.-]+(:\d+)?$/;

/** An `onRequest` hook with helmet's headers, as strict as the web app and plain http allow. */
export function securityHeaders(settings) {
  const secure = settings.publicUrl?.startsWith('https:') ?? false;
  // Some browsers do not count a page's own WebSocket as 'self'.
  const ownSocket = ({ host = '' }) =>
    HOST.test(host) ? `${secure ? 'wss' : 'ws'}://${host}` : '';

  const setHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        frameSrc: ["'self'", 'blob:'],
        objectSrc: ['blob:'],
        workerSrc: ["'self'"],
        manifestSrc: ["'self'"],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        connectSrc: ["'self'", 'blob:', 'data:', ownSocket],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
    // Browsers ignore or complain about these over plain http, as on a LAN.
    strictTransportSecurity: secure,
    crossOriginOpenerPolicy: secure && { policy: 'same-origin-allow-popups' },
    originAgentCluster: secure,
  });

  // They depend on the host alone, which seldom differs from one call to the next.
  let latest;
  function headersFor(host) {
    if (latest && latest.host === host) return latest.headers;
    const headers = {};
    const recorder = { setHeader: (name, value) => (headers[name] = value), removeHeader() {} };
    setHeaders({ host }, recorder, (error) => {
      if (error) throw error;
    });
    latest = { host, headers };
    return headers;
  }
  return (request, reply, done) => {
    reply.headers(headersFor(request.headers.host));
    done();
  };
}
