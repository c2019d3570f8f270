/**
 * Asks PayPal for a token with `settings.paypal`, which moves no money. It throws an error that
 * tells an operator what is wrong.
 */
export async function checkPaypalKeys({ clientId, clientSecret, baseUrl, timeoutMs }) {
  const credentials = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');
  const response = await fetch(`${baseUrl}/v1/oauth2/token`, {
    method: 'POST',
    headers: { authorization: `Basic ${credentials}` },
    body: new URLSearchParams({ grant_type: 'client_credentials' }),
    signal: AbortSignal.timeout(timeoutMs),
  }).catch((error) => {
    const reason = error.cause?.code ?? error.message;
    throw new Error(`${baseUrl} did not answer (${reason}). Check PAYPAL_BASE_URL`);
  });
  const reply = await response.json().catch(() => null);

  if (response.status === 401) {
    throw new Error(
      `${baseUrl} refused PAYPAL_CLIENT_ID and PAYPAL_CLIENT_SECRET. Sandbox keys need the sandbox's PAYPAL_BASE_URL`,
    );
  }
  if (!reply?.access_token) {
    throw new Error(`${baseUrl} answered ${response.status} with no token. Check PAYPAL_BASE_URL`);
  }
}
