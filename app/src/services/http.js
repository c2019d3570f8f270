import { t } from '@lingui/core/macro';
import { i18n } from '@private-driver/core/language';
import axios from 'axios';
import { SERVER_URL } from '../config/server';

const SLOW_AFTER_MS = 4000;
const client = axios.create({ baseURL: SERVER_URL, timeout: 30_000 });

/** Who is calling, and in which language. */
export const callerHeaders = (token) => ({
  'Accept-Language': i18n.locale,
  ...(token && { Authorization: `Bearer ${token}` }),
});

const unreachable = () => ({
  code: 'unreachable',
  message: t`Cannot reach the server. Check your connection and try again`,
});

/** Every failure that reaches a screen has this shape: `{status?, code, message, fields?}`. */
export const failureOf = (status, body) => ({ status, ...(body?.message ? body : unreachable()) });

const slowCalls = new Set();
const slowListeners = new Set();

function markSlow(attempt, slow) {
  const changed = slow ? slowCalls.add(attempt) : slowCalls.delete(attempt);
  if (changed) slowListeners.forEach((listener) => listener());
}

export const hasSlowCalls = () => slowCalls.size > 0;
export const retrySlowCalls = () => slowCalls.forEach((attempt) => attempt.abort());
export function watchSlowCalls(listener) {
  slowListeners.add(listener);
  return () => slowListeners.delete(listener);
}

/**
 * Calls the server and resolves to `{data}` or `{error}`. A call that is safe to repeat is offered
 * for retry once it is slow; a POST must say that it is.
 */
export async function callServer(call) {
  const { token, method = 'get', repeatable = method !== 'post', ...options } = call;
  const attempt = new AbortController();
  const timer = repeatable && setTimeout(() => markSlow(attempt, true), SLOW_AFTER_MS);
  try {
    const { data } = await client.request({
      ...options,
      method,
      // Without a body axios would still name a form content type, which the server refuses.
      headers: { ...callerHeaders(token), ...(options.data ? {} : { 'Content-Type': false }) },
      signal: options.signal ?? attempt.signal,
    });
    return { data: data === '' ? null : data };
  } catch (error) {
    if (attempt.signal.aborted) return callServer(call);
    return { error: failureOf(error.response?.status, error.response?.data) };
  } finally {
    clearTimeout(timer);
    markSlow(attempt, false);
  }
}
