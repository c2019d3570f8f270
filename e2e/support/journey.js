import assert from 'node:assert/strict';
import { mkdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { after, test } from 'node:test';
import { startServer } from '../../server/test/support/server.js';
import { launchChromium, openPage } from './browser.js';
import { layoutFaults } from './measure.js';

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
  test(name, { timeout: 420_000 }, async () => {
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
  wide: { width: 1440, height: 900 },
};

/** Checks the screen in each of `LAYOUTS`, and gives the faults. ALL_LAYOUTS=1 saves each. */
async function tryLayouts(page, name) {
  const original = page.viewportSize();
  const apply = async ({ fontSize = '', ...size }) => {
    // The app reads the text size again when the window changes.
    await page.evaluate((value) => (document.documentElement.style.fontSize = value), fontSize);
    await page.setViewportSize(size);
    await page.evaluate(async () => {
      for (let frames = 3; frames; frames--) await new Promise(requestAnimationFrame);
    });
  };
  const faults = [];
  for (const [layout, settings] of Object.entries(LAYOUTS)) {
    await apply(settings);
    if (process.env.ALL_LAYOUTS) await shoot(page, `${name}.${layout}`);
    faults.push(...(await page.evaluate(layoutFaults)).map((fault) => `${layout}: ${fault}`));
  }
  await apply(original);
  return faults;
}

/** Saves the screen as e2e/screenshots/NAME.png, and gives what axe and `layoutFaults` find. */
export async function faultsOf(page, name, { allLayouts = process.env.ALL_LAYOUTS } = {}) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  await shoot(page, name);
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ...(await page.evaluate(layoutFaults)),
    ...(allLayouts ? await tryLayouts(page, name) : []),
  ].map((fault) => `${name}: ${fault}`);
}

/** Fails on any of those. With ALL_LAYOUTS=1, also at 320 wide, with large text and at 1440. */
export async function inspect(page, name) {
  assert.deepEqual(await faultsOf(page, name), []);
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
