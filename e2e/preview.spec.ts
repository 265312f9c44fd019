import {expect, test} from './support/fixtures';

test('the offline switch fails requests and survives a restart', async ({
  page,
  phone,
}) => {
  const fetchHealthStatus = () =>
    page.evaluate(async () => (await fetch('/api/health')).status);
  await phone.openApp();
  expect(await fetchHealthStatus()).toBe(200);

  await phone.setSwitches({isOffline: true});
  await phone.restartApp();

  await expect(fetchHealthStatus()).rejects.toThrow('Failed to fetch');
});

test('the panel loads sample places into the app from its own URL', async ({
  context,
  page,
  phone,
}) => {
  await phone.openApp();
  const panelPage = await context.newPage();
  await panelPage.goto('/panel');

  await Promise.all([
    page.waitForEvent('load'),
    panelPage.getByRole('button', {name: 'Load sample places'}).click(),
  ]);

  await page.getByRole('tab', {name: 'Saved'}).waitFor();
  expect(await phone.executeSql('SELECT id FROM savedPlaces')).toHaveLength(5);
});

test('the panel lists sample addresses for the selected state', async ({
  page,
  phone,
}) => {
  await phone.openApp({settings: {selectedState: 'TX'}});

  await page.goto('/panel');

  await expect(
    page.getByRole('heading', {name: 'Sample addresses in TX'}),
  ).toBeVisible();
});

test('the panel shows a sign-in code from the SMTP sink', async ({
  page,
  server,
}) => {
  await page.goto('/panel');

  const {email} = await server.createAccount();

  await expect(
    page.getByRole('listitem').filter({hasText: email}),
  ).toContainText(await server.readSignInCode(email));
});

test('Reset on the desktop layout returns the framed app to its first run', async ({
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 900});
  await page.goto('/');
  const appFrame = page.getByTitle('Doormark').contentFrame();
  await appFrame.getByRole('button', {name: 'I understand'}).click();
  await appFrame.getByRole('tab', {name: 'Saved'}).waitFor();

  await page.getByRole('button', {name: 'Reset'}).click();

  await expect(
    appFrame.getByRole('button', {name: 'I understand'}),
  ).toBeVisible();
});
