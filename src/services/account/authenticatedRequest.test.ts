import {sendRequest} from '@/api/apiClient';
import {getSettings} from '@/database/settingsRepository';
import {SIGNED_OUT_BACKUP_SETTINGS} from '@/models/backupSettings';

import {signIn, signOut} from './accountService';
import {sendAuthenticatedRequest} from './authenticatedRequest';
import {SignedOutError} from './session';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {deferReply} from '../../../dev/testing/deferReply';

async function startRequest() {
  const {context, api, fakes} = await createTestContext({
    isSignedIn: true,
    settings: {backupEnabled: true},
  });
  const heldRequest = deferReply(api.onGet('/snapshots'));
  const storeResponse = jest.fn();
  const request = sendAuthenticatedRequest(context, {
    send: token => sendRequest(context.apiClient, {url: '/snapshots', token}),
    storeResponse,
  });
  return {
    context,
    api,
    fakes,
    request,
    storeResponse,
    sendReply: await heldRequest,
  };
}

it.each([
  {isSignedIn: false, expectedUid: undefined},
  {isSignedIn: true, expectedUid: 'other-uid'},
])(
  'sends nothing when isSignedIn=$isSignedIn and expectedUid=$expectedUid',
  async ({isSignedIn, expectedUid}) => {
    const {context} = await createTestContext({isSignedIn});
    const send = jest.fn();

    await expect(
      sendAuthenticatedRequest(context, {expectedUid, send}),
    ).rejects.toThrow(SignedOutError);

    expect(send).not.toHaveBeenCalled();
  },
);

it('signs out on 401 and records that backups stopped', async () => {
  const {context, fakes, request, sendReply} = await startRequest();

  sendReply(401);

  await expect(request).rejects.toThrow(SignedOutError);
  expect(fakes.secureStorage.credentials).toBeNull();
  expect(await getSettings(context.database)).toMatchObject({
    ...SIGNED_OUT_BACKUP_SETTINGS,
    uid: null,
    expiredSession: {email: 'driver@doormark.test', wasBackupEnabled: true},
  });
});

it('rethrows a failure other than 401', async () => {
  const {request, sendReply} = await startRequest();

  sendReply(503);

  await expect(request).rejects.toMatchObject({status: 503});
});

it.each([
  {status: 200, nextUid: 'other-uid'},
  {status: 200, nextUid: 'test-uid'},
  {status: 401, nextUid: 'other-uid'},
  {status: 401, nextUid: 'test-uid'},
  {status: 503, nextUid: 'test-uid'},
])(
  'discards a late $status after a new sign-in as $nextUid',
  async ({status, nextUid}) => {
    const {context, api, fakes, request, storeResponse, sendReply} =
      await startRequest();
    await signOut(context);
    api.onPost('/auth/verify').reply(200, {uid: nextUid, token: 'next-token'});
    await signIn(context, {email: 'next@doormark.test', code: '407215'});

    sendReply(status, []);

    await expect(request).rejects.toThrow(SignedOutError);
    expect(storeResponse).not.toHaveBeenCalled();
    expect((await getSettings(context.database)).uid).toBe(nextUid);
    expect(fakes.secureStorage.credentials?.token).toBe('next-token');
  },
);
