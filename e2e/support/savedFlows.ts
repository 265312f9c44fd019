import type {Locator, Page} from '@playwright/test';

import {pressButton} from './placeActions';

export function openSavedTab(page: Page): Promise<void> {
  return page.getByRole('tab', {name: 'Saved'}).click();
}

export function getFilterField(page: Page): Locator {
  return page.getByRole('textbox', {name: 'Filter saved places'});
}

export function getNoteField(page: Page): Locator {
  return page.getByRole('textbox', {name: 'Private note'});
}

export function getSavedRow(page: Page, name?: string | RegExp): Locator {
  return page.getByTestId('saved-place-list').getByRole('button', {name});
}

export async function selectSortOrder(
  page: Page,
  title: string,
): Promise<void> {
  await pressButton(page, /^Sort:/);
  await page.getByRole('radio', {name: title}).click();
}

/** Leaves the mouse button down. */
export async function dragRowLeft(row: Locator): Promise<void> {
  const {mouse} = row.page();
  await row.hover();
  const {x, y, width, height} = (await row.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 - 140, y + height / 2, {steps: 8});
}

export async function swipeRowLeft(row: Locator): Promise<void> {
  await dragRowLeft(row);
  await row.page().mouse.up();
}
