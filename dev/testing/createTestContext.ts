import axios, {AxiosError} from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

import type {SessionCredentials} from '@/platform/secureStorage';
import {
  createServiceContext,
  type ServiceContext,
} from '@/services/serviceContext';

import {installFakeWebSocket, type FakeWebSocket} from './fakeWebSocket';
import {seedDatabase, type DatabaseSeed} from './seedDatabase';
import {createFakeAdapters, type FakeAdapters} from '../fakes/fakeAdapters';

export const TEST_CREDENTIALS: SessionCredentials = {
  uid: 'test-uid',
  token: 'test-token',
};

export interface TestContextOptions extends DatabaseSeed {
  isOnline?: boolean;
  /** Stores `TEST_CREDENTIALS` and the matching settings. */
  isSignedIn?: boolean;
  databaseImage?: Uint8Array;
}

export interface TestContext {
  /** Its `notifyChange` is a Jest mock. */
  context: ServiceContext;
  fakes: FakeAdapters;
  /** Stubs and records requests. One without a stub fails with no response. */
  api: AxiosMockAdapter;
  /** Each WebSocket that the app has created. */
  sockets: FakeWebSocket[];
}

/** Each axios instance created afterwards inherits the mock. */
function installApiMock(): AxiosMockAdapter {
  axios.defaults.adapter = config =>
    Promise.reject(
      new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
    );
  return new AxiosMockAdapter(axios, {onNoMatch: 'passthrough'});
}

export async function createTestContext({
  isOnline = true,
  isSignedIn = false,
  databaseImage,
  ...seed
}: TestContextOptions = {}): Promise<TestContext> {
  const api = installApiMock();
  const fakes = createFakeAdapters({image: databaseImage});
  fakes.connectivity.setOnline(isOnline);
  const context = await createServiceContext(
    fakes,
    jest.fn(async () => {}),
  );
  if (isSignedIn) {
    fakes.secureStorage.credentials = TEST_CREDENTIALS;
    await seedDatabase(context.database, {
      settings: {uid: TEST_CREDENTIALS.uid, email: 'driver@doormark.test'},
    });
  }
  await seedDatabase(context.database, seed);
  return {context, fakes, api, sockets: installFakeWebSocket()};
}
