import {CanceledError} from 'axios';

import {createApiClient, sendRequest} from './apiClient';
import {createTestContext} from '../../dev/testing/createTestContext';

/** Starts a request that settles only when it is aborted. */
async function startHangingRequest(request = {}) {
  jest.useFakeTimers();
  const apiClient = createApiClient('http://api.test');
  const adapter = jest.fn(
    ({signal}) =>
      new Promise((_, reject) =>
        signal.addEventListener('abort', () => reject(new CanceledError())),
      ),
  );
  apiClient.defaults.adapter = adapter;
  const onError = jest.fn();
  sendRequest(apiClient, {url: '/pins', ...request}).catch(onError);
  await jest.advanceTimersByTimeAsync(0);
  return {onError, requestConfig: adapter.mock.calls[0][0]};
}

afterEach(() => jest.useRealTimers());

it('times out after 15 s', async () => {
  const {onError} = await startHangingRequest();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({status: null}));
});

it('restarts the timeout at each progress event', async () => {
  const {onError, requestConfig} = await startHangingRequest({
    onProgress: () => {},
  });

  await jest.advanceTimersByTimeAsync(14_000);
  requestConfig.onUploadProgress({loaded: 1});
  await jest.advanceTimersByTimeAsync(14_000);

  expect(onError).not.toHaveBeenCalled();
});

it('reads the code, message and Retry-After of an error response', async () => {
  const {context, api} = await createTestContext();
  api
    .onGet('/pins')
    .reply(
      429,
      {code: 'rate_limited', message: 'Wait.'},
      {'retry-after': '30'},
    );

  await expect(
    sendRequest(context.apiClient, {url: '/pins'}),
  ).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
    serverMessage: 'Wait.',
    retryAfterSeconds: 30,
  });
});

it('rejects an HTML page that has status 200', async () => {
  const {context, api} = await createTestContext();
  api
    .onGet('/pins')
    .reply(200, '<html>Sign in to Wi-Fi</html>', {'content-type': 'text/html'});

  await expect(
    sendRequest(context.apiClient, {url: '/pins'}),
  ).rejects.toMatchObject({name: 'ApiError', code: null});
});
