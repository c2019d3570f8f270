import { setTimeout as pause } from 'node:timers/promises';

const BACK_OFF_MS = [200, 600];

const worthRepeating = (status) => status === 409 || status === 429 || status >= 500;

/**
 * An axios adapter for PayPal's SDK, which has no setting for its host. Every call goes to
 * `baseUrl`, and has `timeoutMs` for all of its tries together. Repeating is safe, because each
 * write carries its PayPal-Request-Id.
 */
export const transportTo = (baseUrl, timeoutMs) =>
  async function send({ url, method, headers, data }) {
    const { pathname, search } = new URL(url);
    const signal = AbortSignal.timeout(timeoutMs);

    async function tryOnce() {
      const response = await fetch(baseUrl + pathname + search, {
        method,
        headers: headers.toJSON(),
        body: data,
        signal,
      });
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        data: await response.text(),
      };
    }

    for (const wait of BACK_OFF_MS) {
      const response = await tryOnce().catch(() => signal.throwIfAborted());
      if (response && !worthRepeating(response.status)) return response;
      await pause(wait);
    }
    return tryOnce();
  };
