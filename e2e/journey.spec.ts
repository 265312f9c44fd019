import type {Page} from '@playwright/test';

import {formatCoordinates} from '@/models/coordinates';

import {expect, test} from './support/fixtures';
import {openPlace, openSearchResult, pressButton} from './support/placeActions';
import {openSavedTab} from './support/savedFlows';

const NOTE = 'Use the gate on Mehring Way. Ring bell twice.';
const RECENT_PLACE = {
  entrance: {},
  note: NOTE,
  lastVisitedAt: '2026-01-05T14:00:00.000Z',
};

/** Counts each touch from now on, drags included. */
async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = {tapCount: 0};
    addEventListener('pointerdown', () => state.tapCount++, {capture: true});
    return state;
  });
  return () => counter.evaluate(({tapCount}) => tapCount);
}

async function writeNote(page: Page) {
  await pressButton(page, 'Add a private note');
  await expect(page.getByRole('textbox', {name: 'Private note'})).toBeFocused();
  await page.keyboard.insertText(NOTE);
  await pressButton(page, 'Save note');
  await expect(page.getByRole('button', {name: 'Edit note'})).toBeVisible();
}

function getNoteText(page: Page) {
  return page.getByText(NOTE, {exact: true});
}

test('a new user saves a place with an entrance and a note, and finds all of it offline', async ({
  page,
  phone,
}) => {
  await phone.openApp({settings: {safetyAcknowledged: false}});
  await pressButton(page, 'I understand');
  await page.getByRole('button', {name: 'Choose state'}).first().click();
  await page.getByRole('textbox', {name: 'Filter states'}).fill('Ohio');
  await page.getByLabel('Ohio', {exact: true}).click();
  await openSearchResult(page);

  await pressButton(page, 'Save');
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', {name: 'Name'}).fill('Ballpark');
  await pressButton(page, 'Save name');

  await pressButton(page, 'Set my entrance');
  await page.getByRole('checkbox', {name: 'Loading dock'}).click();
  await phone.dragMap({x: -60, y: 70});
  const {center} = await phone.getMapCamera();
  await pressButton(page, 'Save my entrance');
  await writeNote(page);

  await phone.setSwitches({isOffline: true});
  await phone.restartApp();
  await openSavedTab(page);
  await openPlace(page, 'Ballpark');

  await expect(page.getByRole('heading', {name: 'Ballpark'})).toBeVisible();
  await expect(
    page.getByText('100 Joe Nuxhall Way, Cincinnati, OH 45202'),
  ).toBeVisible();
  await expect(page.getByText('Loading dock', {exact: true})).toBeVisible();
  await expect(page.getByText(formatCoordinates(center))).toBeVisible();
  await expect(getNoteText(page)).toBeVisible();
});

test('the note of a recent place is 1 tap from launch', async ({
  page,
  phone,
}) => {
  await phone.openApp({
    settings: {selectedState: 'OH'},
    places: [RECENT_PLACE],
  });
  const readTapCount = await startTapCounter(page);

  await openPlace(page);

  await expect(getNoteText(page)).toBeInViewport({ratio: 1});
  expect(await readTapCount()).toBe(1);
});

test('the hand-off of a recent place is 2 taps from launch', async ({
  page,
  phone,
}) => {
  await phone.openApp({
    settings: {selectedState: 'OH', mapApp: 'google'},
    places: [RECENT_PLACE],
  });
  const readTapCount = await startTapCounter(page);

  await openPlace(page);
  await pressButton(page, /^Open in Maps/);

  await expect
    .poll(() => phone.openedUrls)
    .toEqual([
      'https://www.google.com/maps/search/?api=1&query=39.956520%2C-82.996630',
    ]);
  expect(await readTapCount()).toBe(2);
});

test('a new place with an entrance and a note takes 7 taps', async ({
  page,
  phone,
}) => {
  await phone.openApp({settings: {selectedState: 'OH'}});
  const readTapCount = await startTapCounter(page);

  await openSearchResult(page);
  await pressButton(page, 'Set my entrance');
  await pressButton(page, 'I’m at the door');
  await expect(page.getByText(/At your location, within/)).toBeVisible();
  await pressButton(page, 'Save my entrance');
  await writeNote(page);

  await expect(page.getByText(/ft northeast of the address/)).toBeVisible();
  await expect(getNoteText(page).last()).toBeVisible();
  expect(await readTapCount()).toBe(7);
});

test('a double tap on Save creates one place', async ({page, phone}) => {
  await phone.openApp({settings: {selectedState: 'OH'}});
  await openSearchResult(page);

  await page.getByRole('button', {name: 'Save', exact: true}).dblclick();
  await expect(page.getByText('Place saved')).toBeVisible();

  expect(await phone.executeSql('SELECT deletedAt FROM savedPlaces')).toEqual([
    {deletedAt: null},
  ]);
});

test('the note stays editable without a map', async ({page, phone}) => {
  await phone.openApp({
    settings: {selectedState: 'OH'},
    places: [{entrance: {}}],
    switches: {mapMode: 'no-key'},
  });
  await openPlace(page);

  await writeNote(page);

  await expect(page.getByText('Map unavailable')).toBeVisible();
  await expect(getNoteText(page)).toBeVisible();
});
