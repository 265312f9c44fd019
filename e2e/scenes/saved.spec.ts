import dayjs from 'dayjs';

import {CRASH_REPORT_PREFIX} from '../../dev/preview/previewControls';
import {buildSamplePlaces} from '../../dev/testing/samplePlaces';
import {openSettingsRow} from '../support/backupFlows';
import {captureScene} from '../support/captureScene';
import {expect, test} from '../support/fixtures';
import {pressButton} from '../support/placeActions';
import {
  dragRowLeft,
  getFilterField,
  getSavedRow,
  openSavedTab,
  selectSortOrder,
} from '../support/savedFlows';

const LONG_NAME =
  'Riverside Methodist Hospital Outpatient Pharmacy and Medical Supply, North Annex';

test('saved: empty', async ({page, phone}) => {
  await phone.openApp();
  await openSavedTab(page);
  await expect(page.getByText('No saved places yet')).toBeVisible();
  await captureScene(page, 'saved-empty');
});

test('saved: list, sort and no match', async ({page, phone}) => {
  await phone.openApp({places: buildSamplePlaces()});
  await openSavedTab(page);
  await expect(getSavedRow(page)).toHaveCount(5);
  await captureScene(page, 'saved-list');

  await pressButton(page, /^Sort:/);
  await captureScene(page, 'saved-sort');

  await pressButton(page, 'Close');
  await getFilterField(page).fill('door');
  await expect(getSavedRow(page)).toHaveCount(2);
  await captureScene(page, 'saved-filtered');

  await getFilterField(page).fill('bakery');
  await expect(page.getByText('No places match')).toBeVisible();
  await captureScene(page, 'saved-no-match');
});

test('saved: nearest', async ({page, phone}) => {
  await phone.openApp({
    places: buildSamplePlaces(),
    switches: {locationMode: 'denied'},
  });
  await openSavedTab(page);
  await selectSortOrder(page, 'Nearest');
  await expect(page.getByText('Location access is off')).toBeVisible();
  await captureScene(page, 'saved-nearest-denied');

  await phone.setSwitches({locationMode: 'unavailable'});
  await pressButton(page, 'Retry');
  await expect(page.getByText('No location found')).toBeVisible();
  await captureScene(page, 'saved-nearest-unavailable');

  await phone.setSwitches({locationMode: 'precise'});
  await pressButton(page, 'Retry');
  await expect(getSavedRow(page, /\d (ft|mi)/)).toHaveCount(5);
  await captureScene(page, 'saved-nearest');
});

test('saved: long content, deletion and no favorites', async ({
  page,
  phone,
}) => {
  await phone.openApp({
    places: [
      {
        customName: LONG_NAME,
        unitNumber: 'Suite 1400',
        entrance: {},
        note: 'Ring twice.\n'.repeat(160),
        lastVisitedAt: dayjs().subtract(2, 'year').toISOString(),
      },
      {customName: '100 E Main St'},
    ],
  });
  await openSavedTab(page);
  await dragRowLeft(getSavedRow(page, LONG_NAME));
  await captureScene(page, 'saved-swipe');

  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScene(page, 'saved-delete');

  await pressButton(page, 'Keep');
  await captureScene(page, 'saved-long-content');

  await page.getByRole('checkbox', {name: 'Favorites'}).click();
  await expect(page.getByText('No favorites yet')).toBeVisible();
  await captureScene(page, 'saved-no-favorites');
});

test('saved: recently deleted', async ({page, phone}) => {
  await phone.openApp({
    places: buildSamplePlaces().map((place, index) => ({
      ...place,
      deletedAt: dayjs()
        .subtract(index * 7, 'day')
        .toISOString(),
    })),
  });
  await openSettingsRow(page, 'Recently deleted');
  await expect(page.getByText('30 days left')).toBeVisible();
  await captureScene(page, 'deleted-list');

  await pressButton(page, 'Erase Northgate Dental');
  await captureScene(page, 'deleted-erase');

  await pressButton(page, 'Keep');
  await pressButton(page, 'Erase all');
  await captureScene(page, 'deleted-erase-all');

  await pressButton(page, 'Erase');
  await expect(page.getByText('Nothing deleted recently')).toBeVisible();
  await captureScene(page, 'deleted-empty');
});

test('saved: failed reads', async ({page, phone}) => {
  await phone.openApp({places: [{}]});
  await openSavedTab(page);
  await expect(getSavedRow(page)).toBeVisible();
  phone.errorMonitor.allowErrorsContaining(CRASH_REPORT_PREFIX);
  await page.evaluate(() => {
    window.preview.fakes.sql.failingStatementPattern = /FROM savedPlaces/;
  });

  await getSavedRow(page).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene(page, 'place-read-error');

  await pressButton(page, 'Back');
  await getFilterField(page).fill('dock');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene(page, 'saved-read-error');
});
