import {screen} from '@testing-library/react-native';

import {renderApp} from './dev/testing/renderApp';

it('offers no tab before the safety notice is acknowledged', async () => {
  await renderApp({settings: {safetyAcknowledged: false}});

  expect(screen.queryByRole('tab')).toBeNull();
});

it('finds the stored places after a failed open is retried', async () => {
  const {user, fakes} = await renderApp({
    settings: {selectedState: 'OH'},
    places: [{customName: 'Depot'}],
    prepare: testContext => (testContext.fakes.sql.isOpenFailing = true),
  });
  fakes.sql.isOpenFailing = false;

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('Depot')).toBeOnTheScreen();
});

it('leaves a database from a newer version unchanged', async () => {
  let imageBeforeStart;
  const {fakes} = await renderApp({
    prepare: async ({fakes: {sql}}) => {
      await sql.execute('PRAGMA user_version = 999');
      imageBeforeStart = await sql.exportImage();
    },
  });

  await screen.findByText('Update Doormark to continue');
  expect(Buffer.compare(await fakes.sql.exportImage(), imageBeforeStart)).toBe(
    0,
  );
});

it('restarts after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isOnlineSpy;
  const {user} = await renderApp({
    prepare: ({fakes}) => {
      isOnlineSpy = jest
        .spyOn(fakes.connectivity, 'isOnline')
        .mockImplementation(() => {
          throw new Error('Injected rendering error');
        });
    },
  });
  isOnlineSpy.mockRestore();

  await user.press(screen.getByRole('button', {name: 'Restart Doormark'}));

  expect(await screen.findByText('Where are you working?')).toBeOnTheScreen();
});
