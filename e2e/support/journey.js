import assert from 'node:assert/strict';
import { mkdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { after, test } from 'node:test';
import { startServer } from '../../server/test/support/server.js';
import { launchChromium, openPage } from './browser.js';

const SCREENSHOTS = new URL('../screenshots/', import.meta.url).pathname;
const AXE = await readFile(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

const browser = await launchChromium();
after(() => browser.close());

/**
 * A test with a server of its own. `run` gets `{server, open}`; `open(person?, {path, ...})` gives
 * a page in a browser context of its own. The journey fails when a page logs an error or loads
 * anything from another host.
 */
export function journey(name, run, { start = startServer, ...serverOptions } = {}) {
  test(name, { timeout: 240_000 }, async () => {
    const server = await start(serverOptions);
    const pages = [];
    const faults = [];

    async function open(person, options) {
      const page = await openPage(browser, server, person, {
        ...options,
        onFault: (fault) => faults.push(fault),
      });
      pages.push(page);
      return page;
    }

    try {
      await run({ server, open });
      assert.deepEqual(faults, []);
    } catch (error) {
      await Promise.allSettled(pages.map((page, index) => shoot(page, `failed-${index}`)));
      if (faults.length) console.error(faults);
      throw error;
    } finally {
      await Promise.all(pages.map((page) => page.context().close()));
      await server.stop();
    }
  });
}

async function shoot(page, name) {
  await mkdir(SCREENSHOTS, { recursive: true });
  await page.screenshot({ path: `${SCREENSHOTS}${name}.png` });
}

const LAYOUTS = {
  narrow: { width: 320, height: 568 },
  large: { width: 390, height: 844, fontSize: '150%' },
  wide: { width: 1280, height: 800 },
};

async function shootLayouts(page, name) {
  const original = page.viewportSize();
  const apply = async ({ fontSize = '', ...size }) => {
    // The app reads the text size again when the window changes.
    await page.evaluate((value) => (document.documentElement.style.fontSize = value), fontSize);
    await page.setViewportSize(size);
    await page.waitForTimeout(250);
  };
  for (const [layout, settings] of Object.entries(LAYOUTS)) {
    await apply(settings);
    await shoot(page, `${name}.${layout}`);
  }
  await apply(original);
}

/**
 * Checks the screen with axe and saves it as e2e/screenshots/NAME.png. With ALL_LAYOUTS=1 it is
 * also saved at 320 wide, with large text and in a wide window.
 */
export async function inspect(page, name) {
  await page.evaluate(AXE);
  const { violations } = await page.evaluate(() => window.axe.run());
  await shoot(page, name);
  if (process.env.ALL_LAYOUTS) await shootLayouts(page, name);

  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  assert.deepEqual(serious, [], `axe on ${name}`);
}

const shown = (locator) => locator.filter({ visible: true });

/** A string must match the whole accessible name. `scope` is a page or a locator. */
export const control = (scope, name, role = 'button') =>
  shown(scope.getByRole(role, { name, exact: true }));
export const tap = (scope, name, role) => control(scope, name, role).click();
export const fill = (scope, label, text) => control(scope, label, 'textbox').fill(text);
export const see = (scope, text) => shown(scope.getByText(text)).first().waitFor();
export const gone = (scope, text) =>
  shown(scope.getByText(text)).first().waitFor({ state: 'detached' });
export const openTab = (page, name) => tap(page, new RegExp(`^${name}`), 'tab');
