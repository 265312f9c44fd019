import {timeoutManager} from '@tanstack/react-query';
import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {
  createTestContext,
  type TestContext,
  type TestContextOptions,
} from './createTestContext';
import {App} from '../../App';
import type {FakeAdapters} from '../fakes/fakeAdapters';

interface RenderAppOptions extends TestContextOptions {
  /** Runs after seeding and before the first render, to stub requests or configure fakes. */
  prepare?: (testContext: TestContext) => unknown;
}

interface RenderedApp extends TestContext {
  user: ReturnType<typeof userEvent.setup>;
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Mounts a new app on the same database and fakes. */
  restartApp: () => Promise<void>;
}

// The query cache's garbage collection timers would keep Jest running for five minutes.
const queryTimeoutIds: ReturnType<typeof setTimeout>[] = [];
timeoutManager.setTimeoutProvider<ReturnType<typeof setTimeout>>({
  setTimeout: (callback, delayMs) => {
    const timeoutId = setTimeout(callback, delayMs);
    queryTimeoutIds.push(timeoutId);
    return timeoutId;
  },
  clearTimeout: timeoutId => clearTimeout(timeoutId),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: intervalId => clearInterval(intervalId),
});
afterAll(() => {
  jest.useRealTimers();
  queryTimeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
});

async function startApp(fakes: FakeAdapters): Promise<void> {
  // Timers and database reads update a whole app outside any act() call.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  fakes.splashScreen.isVisible = true;
  render(<App platformAdapters={fakes} />);
  await waitFor(() => expect(fakes.splashScreen.isVisible).toBe(false));
}

/** Renders the whole app, past the safety notice unless `settings` says otherwise. */
export async function renderApp({
  prepare,
  settings,
  ...options
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const testContext = await createTestContext({
    ...options,
    settings: {safetyAcknowledged: true, ...settings},
  });
  const {fakes} = testContext;
  await prepare?.(testContext);
  await startApp(fakes);
  return {
    ...testContext,
    user: userEvent.setup(),
    setOnline: async isOnline => {
      await act(async () => fakes.connectivity.setOnline(isOnline));
    },
    restartApp: async () => {
      screen.unmount();
      await startApp(fakes);
    },
  };
}
