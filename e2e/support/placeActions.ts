import {expect, type Page} from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', {name, exact: true}).click();
}

/** Opens a place from the Search tab's recent places or from Saved. */
export async function openPlace(
  page: Page,
  name = 'Riverside Medical Supply',
): Promise<void> {
  await page.getByRole('button', {name}).first().click();
  await expect(page.getByRole('tab', {name: 'Mine'})).toBeVisible();
}

/** Drags the center pin by an offset in dp, without a long press. */
export async function dragPin(
  page: Page,
  offset: {x: number; y: number},
): Promise<void> {
  const pin = page.getByTestId('center-pin');
  await pin.hover();
  const {x, y, width, height} = (await pin.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, {
    steps: 5,
  });
  await page.mouse.up();
}

export async function openSearchResult(page: Page): Promise<void> {
  await page.getByRole('textbox', {name: 'Search an address'}).click();
  await page.keyboard.insertText('100 Joe Nuxhall Way Cincinnati');
  await openPlace(page, 'approximate building location');
}

/** react-native-web reports this event as an AppState change to active. */
export async function resumeApp(page: Page): Promise<void> {
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}
