import {range} from 'es-toolkit';

import {openSettingsRow} from './support/backupFlows';
import {expect, test} from './support/fixtures';
import {pressButton, resumeApp} from './support/placeActions';
import {
  getFilterField,
  getSavedRow,
  openSavedTab,
  swipeRowLeft,
} from './support/savedFlows';
import {buildSamplePlaces} from '../dev/testing/samplePlaces';

test('acceptance check 1: a fresh offline installation shows the empty state and asks for no account', async ({
  page,
  phone,
}) => {
  await phone.openApp({
    settings: {safetyAcknowledged: false},
    switches: {isOffline: true},
  });

  await pressButton(page, 'I understand');
  await openSavedTab(page);

  await expect(
    page.getByText('No saved places yet — search an address to start.'),
  ).toBeVisible();
  await expect(page.getByText(/sign in/i)).toHaveCount(0);
  expect(phone.apiRequests).toEqual([]);
});

test('the empty state leads to restore and import', async ({page, phone}) => {
  await phone.openApp();
  await openSavedTab(page);

  await pressButton(page, 'Restore or import');

  await expect(page.getByText('Sign in to restore')).toBeVisible();
  await expect(page.getByText('Import from a file')).toBeVisible();
});

test('a swipe asks first, and Keep leaves the row usable', async ({
  page,
  phone,
}) => {
  await phone.openApp({places: buildSamplePlaces()});
  await openSavedTab(page);

  await swipeRowLeft(getSavedRow(page, 'Northgate Dental'));
  await pressButton(page, 'Keep');
  await getSavedRow(page, 'Northgate Dental').click();

  await expect(page.getByRole('button', {name: 'Edit note'})).toBeVisible();
});

test('a swiped place returns from Recently deleted with its entrance and note', async ({
  page,
  phone,
}) => {
  await phone.openApp({places: buildSamplePlaces()});
  await openSavedTab(page);
  await swipeRowLeft(getSavedRow(page, 'Northgate Dental'));
  await pressButton(page, 'Delete');
  await expect(getSavedRow(page)).toHaveCount(4);

  await phone.restartApp();
  await openSettingsRow(page, 'Recently deleted');
  await pressButton(page, 'Restore Northgate Dental');
  await pressButton(page, 'Back');
  await openSavedTab(page);

  await expect(getSavedRow(page, 'Northgate Dental')).toContainText(
    'Side door · Closed 12 to 1 for lunch.',
  );
});

test('scrolling loads every page, and a filter returns to the top', async ({
  page,
  phone,
}) => {
  await phone.openApp({
    settings: {placeSortOrder: 'name'},
    places: range(1, 131).map(number => ({customName: `Dock ${number}`})),
  });
  await openSavedTab(page);
  await getSavedRow(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(getSavedRow(page, /^Dock 130 /)).toBeInViewport({
      timeout: 500,
    });
  }).toPass({timeout: 60_000});

  await getFilterField(page).pressSequentially('dock');

  await expect(getSavedRow(page, /^Dock 1 /)).toBeInViewport();
});

test('the visit date is updated when the app resumes on the next day', async ({
  page,
  phone,
}) => {
  await page.clock.setSystemTime('2027-01-08T17:30:00Z');
  await phone.openApp({places: [{lastVisitedAt: '2027-01-08T17:00:00.000Z'}]});
  await openSavedTab(page);
  await expect(getSavedRow(page)).toContainText('12:00 PM');
  await page.clock.setSystemTime('2027-01-09T12:00:00Z');

  await resumeApp(page);

  await expect(getSavedRow(page)).toContainText('Yesterday');
});
