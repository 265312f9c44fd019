import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import {expect, type CDPSession, type Page} from '@playwright/test';
import {memoize} from 'es-toolkit';

import {SMALL_DISPLAY, STANDARD_DISPLAY, type Display} from './displays';
import {REPOSITORY_DIRECTORY} from '../../dev/stack/directories';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const OPEN_SHEET_SELECTOR = '[aria-modal="true"]';
const DOM_IDLE_DURATION_MS = 150;
// A skeleton or a spinner animates indefinitely.
const DOM_IDLE_TIMEOUT_MS = 1500;

// These rules concern a browser's Tab key order, which a phone does not have.
const INAPPLICABLE_AXE_RULES = [
  'scrollable-region-focusable',
  'aria-hidden-focus',
];

// The inset override lasts only as long as the session that set it.
const getCdpSession = memoize((page: Page): Promise<CDPSession> =>
  page.context().newCDPSession(page),
);

async function emulateDisplay(
  page: Page,
  {viewport, insets}: Display,
): Promise<void> {
  const session = await getCdpSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize(viewport);
  // react-native-web's useColorScheme misses a theme change that coincides with this render.
  await waitUntilDomIdle(page);
}

/** Layout events and JavaScript animations have finished once the markup stops changing. */
async function waitUntilDomIdle(page: Page): Promise<void> {
  const deadline = Date.now() + DOM_IDLE_TIMEOUT_MS;
  let previousHtml;
  let html = await page.content();
  while (html !== previousHtml && Date.now() < deadline) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.waitForTimeout(DOM_IDLE_DURATION_MS);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    [previousHtml, html] = [html, await page.content()];
  }
}

async function scanAccessibility(page: Page, sceneName: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({colorScheme});
    // The retry covers an element that fades during the scan and so has low contrast.
    await expect(async () => {
      await waitUntilDomIdle(page);
      // The screen behind a sheet is inactive, and its backdrop dims it on purpose.
      const isSheetOpen = (await page.locator(OPEN_SHEET_SELECTOR).count()) > 0;
      const {violations} = await new AxeBuilder({page})
        .include(isSheetOpen ? OPEN_SHEET_SELECTOR : 'html')
        .setLegacyMode()
        .disableRules(INAPPLICABLE_AXE_RULES)
        .analyze();
      const descriptions = violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) =>
          nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
        );
      expect(
        descriptions,
        `accessibility of ${sceneName} (${colorScheme})`,
      ).toEqual([]);
    }).toPass({timeout: 15_000});
  }
}

async function writeContactSheet(
  page: Page,
  sceneName: string,
  screenshots: Buffer[],
): Promise<void> {
  const sheetPage = await page
    .context()
    .browser()!
    .newPage({viewport: {width: 1500, height: 876}});
  const images = screenshots.map(
    screenshot =>
      `<img srcset="data:image/png;base64,${screenshot.toString('base64')} 2x">`,
  );
  await sheetPage.setContent(
    `<body style="margin: 16px; display: flex; gap: 16px; align-items: start; background: #8b93a1">${images.join('')}</body>`,
  );
  await sheetPage.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${sceneName}.png`),
    scale: 'css',
  });
  await sheetPage.close();
}

async function writeScreenshots(page: Page, sceneName: string): Promise<void> {
  const screenshots = [];
  for (const display of [STANDARD_DISPLAY, SMALL_DISPLAY]) {
    const {width, height} = display.viewport;
    await emulateDisplay(page, display);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({colorScheme});
      await waitUntilDomIdle(page);
      const fileName = `${sceneName}.${colorScheme}.${width}x${height}.png`;
      screenshots.push(
        await page.screenshot({path: path.join(OUTPUT_DIRECTORY, fileName)}),
      );
    }
  }
  await emulateDisplay(page, STANDARD_DISPLAY);
  await writeContactSheet(page, sceneName, screenshots);
}

/**
 * Under `npm run screenshots`, captures the current screen in each theme and
 * size. Otherwise, fails on a serious accessibility violation in either theme.
 */
export async function captureScene(
  page: Page,
  sceneName: string,
): Promise<void> {
  if (process.env.E2E_SCREENSHOTS) {
    await writeScreenshots(page, sceneName);
  } else {
    await scanAccessibility(page, sceneName);
  }
  await page.emulateMedia({colorScheme: 'light'});
  await waitUntilDomIdle(page);
}
