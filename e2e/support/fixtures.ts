import {randomBytes} from 'node:crypto';

import {test as baseTest, expect, type Page} from '@playwright/test';

import {Phone} from './phone';
import {ServerClient} from './serverClient';

interface Fixtures {
  /** Controls the app in `page`. */
  phone: Phone;
  /** Another installation, with its own storage and client IP. */
  secondPhone: Phone;
  server: ServerClient;
}

/** The server limits requests by client IP, so a shared one would couple the tests. */
function createClientIpHeader(): Record<string, string> {
  return {'X-Forwarded-For': `10.${randomBytes(3).join('.')}`};
}

async function runWithPhone(
  page: Page,
  runTest: (phone: Phone) => Promise<void>,
): Promise<void> {
  const phone = await Phone.attachToPage(page);
  await runTest(phone);
  expect(phone.errorMonitor.listUnexpectedErrors(), 'browser errors').toEqual(
    [],
  );
}

export const test = baseTest.extend<Fixtures>({
  baseURL: ({}, provide) => provide(process.env.E2E_PREVIEW_URL),
  extraHTTPHeaders: ({}, provide) => provide(createClientIpHeader()),
  phone: [({page}, provide) => runWithPhone(page, provide), {auto: true}],
  secondPhone: async ({browser}, provide) => {
    const context = await browser.newContext({
      extraHTTPHeaders: createClientIpHeader(),
    });
    await runWithPhone(await context.newPage(), provide);
    await context.close();
  },
  server: ({request}, provide) => provide(new ServerClient(request)),
});

export {expect};
