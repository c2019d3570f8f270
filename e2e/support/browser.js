import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';

// The address bar's own pages would cost each window a second. This list replaces Playwright's.
const UNWANTED = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'InitialWebUI',
  'WebUIReloadButton',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable',
  'LensOverlay',
  'MediaRouter',
  'PaintHolding',
  'Translate',
];

/** The Chromium named by CHROMIUM, or else the one on the PATH. */
export const launchChromium = () =>
  chromium.launch({
    executablePath: process.env.CHROMIUM ?? execFileSync('which', ['chromium']).toString().trim(),
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${UNWANTED}`],
  });

// Chromium itself logs each refusal by the server and each call made offline.
const FAILED_CALL = /^Failed to load resource: (?!.* 500)|^WebSocket connection to .* failed/;

/**
 * A phone-sized page at /app/`path`, signed in as `person` if one is given. `prepare(page)` runs
 * before it loads; other options go to Playwright's context.
 */
export async function openPage(browser, server, person, options = {}) {
  const { path = '', prepare, onFault = console.error, ...contextOptions } = options;
  const session = person && { token: person.token, user: await person.get('/me') };
  const localStorage = session ? [{ name: 'session', value: JSON.stringify(session) }] : [];
  const context = await browser.newContext({
    baseURL: `${server.url}/app/`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    serviceWorkers: 'block',
    timezoneId: 'Europe/Rome',
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
    ...contextOptions,
  });
  context.setDefaultTimeout(20_000);

  const page = await context.newPage();
  page.on('pageerror', (error) => onFault(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_CALL.test(message.text())) onFault(message.text());
  });
  page.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    const elsewhere = protocol.startsWith('http') && hostname !== new URL(server.url).hostname;
    if (elsewhere) onFault(`Loaded from another host: ${request.url()}`);
  });
  await prepare?.(page);
  await page.goto(path);
  return page;
}
