import dayjs from 'dayjs';

import {ApiError} from '@/api/apiError';
import {listContributions} from '@/database/contributionRepository';
import {countActivePlaces} from '@/database/savedPlaceRepository';
import {getSettings} from '@/database/settingsRepository';
import {SIGNED_OUT_BACKUP_SETTINGS} from '@/models/backupSettings';

import {
  deleteAccount,
  maintainSession,
  signIn,
  signOut,
} from './accountService';
import {SignedOutError} from './session';
import {buildContribution} from '../../../dev/testing/communityBuilders';
import {
  createTestContext,
  TEST_CREDENTIALS,
} from '../../../dev/testing/createTestContext';
import {deferReply} from '../../../dev/testing/deferReply';

const SIGN_IN_INPUT = {email: 'driver@doormark.test', code: '407215'};

function createSignedInContext({tokenAgeDays = 0, isOnline = true} = {}) {
  return createTestContext({
    isSignedIn: true,
    isOnline,
    places: [{note: 'Ring twice'}],
    rowsByTable: {contributions: [buildContribution()]},
    settings: {
      backupEnabled: true,
      lastConfirmedBackupAt: '2026-01-05T14:00:00.000Z',
      tokenReceivedAt: dayjs().subtract(tokenAgeDays, 'day').toISOString(),
    },
  });
}

describe('signIn', () => {
  it('stores the token in secure storage only', async () => {
    const {context, api, fakes} = await createTestContext();
    api.onPost('/auth/verify', SIGN_IN_INPUT).reply(200, TEST_CREDENTIALS);

    await signIn(context, SIGN_IN_INPUT);

    const settings = await getSettings(context.database);
    expect(fakes.secureStorage.credentials).toEqual(TEST_CREDENTIALS);
    expect(settings).toMatchObject({uid: 'test-uid', backupEnabled: false});
    expect(JSON.stringify(settings)).not.toContain(TEST_CREDENTIALS.token);
  });

  it('stays signed out when secure storage fails', async () => {
    const {context, api, fakes} = await createTestContext();
    api.onPost('/auth/verify').reply(200, TEST_CREDENTIALS);
    jest
      .spyOn(fakes.secureStorage, 'setCredentials')
      .mockRejectedValue(new Error('write failed'));

    await expect(signIn(context, SIGN_IN_INPUT)).rejects.toThrow(
      'write failed',
    );

    expect((await getSettings(context.database)).uid).toBeNull();
  });

  it('discards a verification that arrives after a later sign-in', async () => {
    const {context, api, fakes} = await createTestContext();
    const firstRequest = deferReply(api.onPost('/auth/verify'));
    api.onPost('/auth/verify').reply(200, TEST_CREDENTIALS);
    const firstSignIn = signIn(context, {
      email: 'other@doormark.test',
      code: '111111',
    });
    const sendReply = await firstRequest;
    await signIn(context, SIGN_IN_INPUT);

    sendReply(200, {uid: 'other-uid', token: 'other-token'});

    await expect(firstSignIn).rejects.toThrow(SignedOutError);
    expect(fakes.secureStorage.credentials).toEqual(TEST_CREDENTIALS);
  });
});

describe('signOut', () => {
  it.each([true, false])(
    'ends the session and backups but keeps places when isOnline=%s',
    async isOnline => {
      const {context, fakes} = await createSignedInContext({isOnline});

      await signOut(context);

      expect(await getSettings(context.database)).toMatchObject({
        ...SIGNED_OUT_BACKUP_SETTINGS,
        uid: null,
        email: null,
        expiredSession: null,
      });
      expect(fakes.secureStorage.credentials).toBeNull();
      expect(await countActivePlaces(context.database)).toBe(1);
    },
  );

  it('revokes the token without waiting for the response', async () => {
    const {context, api} = await createSignedInContext();
    const revocation = deferReply(api.onPost('/auth/sign-out'));

    await signOut(context);

    (await revocation)(204);
    expect(api.history.post[0]?.headers?.Authorization).toBe(
      'Bearer test-token',
    );
  });

  it('succeeds when secure storage fails', async () => {
    const {context, fakes} = await createSignedInContext();
    jest
      .spyOn(fakes.secureStorage, 'getCredentials')
      .mockRejectedValue(new Error('read failed'));
    jest
      .spyOn(fakes.secureStorage, 'clearCredentials')
      .mockRejectedValue(new Error('reset failed'));

    await signOut(context);

    expect((await getSettings(context.database)).uid).toBeNull();
  });
});

describe('deleteAccount', () => {
  it('removes the session and its contributions but keeps places', async () => {
    const {context, api, fakes} = await createSignedInContext();
    api.onDelete('/account').reply(204);

    await deleteAccount(context);

    expect(await getSettings(context.database)).toMatchObject({
      ...SIGNED_OUT_BACKUP_SETTINGS,
      uid: null,
    });
    expect(fakes.secureStorage.credentials).toBeNull();
    expect(await listContributions(context.database, 'test-uid')).toEqual([]);
    expect(await countActivePlaces(context.database)).toBe(1);
  });

  it('keeps the session when the request fails', async () => {
    const {context, api} = await createSignedInContext();
    api.onDelete('/account').reply(503);

    await expect(deleteAccount(context)).rejects.toThrow(ApiError);

    expect((await getSettings(context.database)).uid).toBe('test-uid');
  });
});

describe('maintainSession', () => {
  it('clears a token that outlived an uninstall', async () => {
    const {context, fakes} = await createTestContext();
    fakes.secureStorage.credentials = TEST_CREDENTIALS;

    await maintainSession(context);

    expect(fakes.secureStorage.credentials).toBeNull();
  });

  it.each([null, {uid: 'other-uid', token: 'other-token'}])(
    'expires the session when the stored credentials are %j',
    async credentials => {
      const {context, fakes} = await createSignedInContext();
      fakes.secureStorage.credentials = credentials;

      await maintainSession(context);

      expect(await getSettings(context.database)).toMatchObject({
        uid: null,
        expiredSession: {wasBackupEnabled: true},
      });
    },
  );

  it('keeps the session when secure storage is unreadable', async () => {
    const {context, fakes} = await createSignedInContext();
    jest
      .spyOn(fakes.secureStorage, 'getCredentials')
      .mockRejectedValue(new Error('read failed'));

    await expect(maintainSession(context)).rejects.toThrow('read failed');

    expect((await getSettings(context.database)).uid).toBe('test-uid');
  });

  it.each([
    {tokenAgeDays: 6, expectedToken: 'test-token'},
    {tokenAgeDays: 7, expectedToken: 'renewed-token'},
    {tokenAgeDays: -400, expectedToken: 'renewed-token'},
  ])(
    'holds $expectedToken after two opens at tokenAgeDays=$tokenAgeDays',
    async ({tokenAgeDays, expectedToken}) => {
      const {context, api, fakes} = await createSignedInContext({tokenAgeDays});
      api
        .onPost('/auth/refresh')
        .replyOnce(200, {uid: 'test-uid', token: 'renewed-token'});

      await maintainSession(context);
      await maintainSession(context);

      expect(fakes.secureStorage.credentials?.token).toBe(expectedToken);
    },
  );

  it('keeps the token when the renewal response is lost', async () => {
    const {context, api, fakes} = await createSignedInContext({
      tokenAgeDays: 8,
    });
    api.onPost('/auth/refresh').networkError();

    await expect(maintainSession(context)).rejects.toThrow(ApiError);

    expect(fakes.secureStorage.credentials).toEqual(TEST_CREDENTIALS);
  });

  it('discards a renewed token that arrives after sign-out', async () => {
    const {context, api, fakes} = await createSignedInContext({
      tokenAgeDays: 8,
    });
    const renewalRequest = deferReply(api.onPost('/auth/refresh'));
    const renewal = maintainSession(context);
    const sendReply = await renewalRequest;
    await signOut(context);

    sendReply(200, {uid: 'test-uid', token: 'renewed-token'});

    await expect(renewal).rejects.toThrow(SignedOutError);
    expect(fakes.secureStorage.credentials).toBeNull();
  });
});
