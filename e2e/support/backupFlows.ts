import type {Locator, Page} from '@playwright/test';

import type {SnapshotSummary} from '@/models/backupSnapshot';

import type {Phone} from './phone';
import {pressButton} from './placeActions';
import type {Account, ServerClient} from './serverClient';
import {buildPayload} from '../../dev/testing/backup/backupBuilders';
import type {PlaceSeed} from '../../dev/testing/seedDatabase';

export const SNAPSHOTS_URL = '**/api/snapshots';

/** Screens lower in the stack stay in the document and can repeat the text. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({visible: true});
}

export async function openSettingsRow(
  page: Page,
  title: string,
): Promise<void> {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await pressButton(page, new RegExp(`^${title}`));
}

export function listServerSnapshots(
  server: ServerClient,
  {token}: Account,
): Promise<SnapshotSummary[]> {
  return server.callApi('GET', '/snapshots', {token});
}

export function uploadOtherSnapshot(
  server: ServerClient,
  {token}: Account,
  places: PlaceSeed[],
): Promise<SnapshotSummary> {
  return server.callApi('POST', '/snapshots', {
    token,
    data: {installationId: 'other-installation', payload: buildPayload(places)},
  });
}

export async function exportPlaces(
  phone: Phone,
): Promise<{file: {name: string; text: string}; recoveryKey: string}> {
  const {page} = phone;
  await openSettingsRow(page, 'Export encrypted file');
  await pressButton(page, 'Copy key');
  const recoveryKey = await phone.readClipboard();
  await pressButton(page, 'I saved it');
  const file = await phone.captureSavedFile(() =>
    pressButton(page, 'Save to Files'),
  );
  await pressButton(page, 'Done');
  return {file, recoveryKey};
}

export async function submitRecoveryKey(
  page: Page,
  recoveryKey: string,
): Promise<void> {
  await page.getByRole('textbox', {name: 'Recovery key'}).fill(recoveryKey);
  await pressButton(page, 'Unlock file');
}

export async function confirmRestore(
  page: Page,
  modeLabel: 'Merge' | 'Replace',
): Promise<void> {
  await page.getByRole('radio', {name: new RegExp(`^${modeLabel}`)}).click();
  await pressButton(page, 'Continue');
  await pressButton(page, modeLabel);
  await page.getByText(/^(Restore|Import) complete/).waitFor();
}

export function readPlaceRows(phone: Phone): Promise<unknown[][]> {
  return Promise.all(
    ['savedPlaces', 'personalEntrances', 'privateNotes'].map(tableName =>
      phone.executeSql(`SELECT * FROM ${tableName} ORDER BY 1`),
    ),
  );
}
