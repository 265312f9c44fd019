import {expect, type Page, type Request} from '@playwright/test';

import type {PlaceAddress} from '@/models/savedPlace';

import type {Phone} from './phone';
import {openPlace, pressButton} from './placeActions';
import type {ServerClient} from './serverClient';

/** Publishes a pin as another user, and returns its id. */
export async function publishPin(
  server: ServerClient,
  address: PlaceAddress,
  {
    label = 'East lobby',
    targetPinId,
  }: {label?: string; targetPinId?: string} = {},
): Promise<string> {
  const pin = await server.contributePin({
    placeKey: address.providerRef!,
    lat: address.addressLat + 0.0001,
    lon: address.addressLon + 0.0004,
    label,
    targetPinId,
  });
  return pin.id;
}

export async function openCommunityLayer(page: Page): Promise<void> {
  await openPlace(page);
  await page.getByRole('tab', {name: 'Community'}).click();
}

export async function openMyContributions(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await pressButton(page, /^My contributions/);
}

/** Moves the pin of the open Contribute sheet and types its label. */
export async function fillContribution(
  phone: Phone,
  label: string,
): Promise<void> {
  await phone.page.getByRole('textbox', {name: 'Public label'}).fill(label);
  await phone.dragMap({x: 40, y: 30});
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
}

export function listContributionRequests(phone: Phone): Request[] {
  return phone.apiRequests.filter(request =>
    request.url().endsWith('/contributions'),
  );
}
