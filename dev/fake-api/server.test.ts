import {once} from 'node:events';

import {WebSocket} from 'ws';

import {startFakeApi} from './server';

const CONTRIBUTION = {placeKey: 'key', lat: 40, lon: -83, label: 'Dock'};

let fakeApi: Awaited<ReturnType<typeof startFakeApi>>;

beforeEach(async () => {
  fakeApi = await startFakeApi({port: 0});
});

afterEach(() => fakeApi.close());

function sendRequest(method: string, path: string, body?: object) {
  return fetch(fakeApi.url + path, {method, body: JSON.stringify(body)});
}

async function getJson(path: string) {
  return (await sendRequest('GET', path)).json();
}

it('searches the sample addresses of the selected state', async () => {
  const {results} = await getJson('/search?state=OH&q=100+Joe+Nuxhall');

  expect(results).toMatchObject([
    {addressLine: '100 Joe Nuxhall Way', city: 'Cincinnati'},
  ]);
});

it('serves a contributed pin', async () => {
  await sendRequest('POST', '/contributions', CONTRIBUTION);

  expect((await getJson('/pins?placeKey=key')).pin).toMatchObject(CONTRIBUTION);
});

it('counts a repeated contribution as a confirmation', async () => {
  await sendRequest('POST', '/contributions', CONTRIBUTION);
  await sendRequest('POST', '/contributions', CONTRIBUTION);

  expect((await getJson('/pins?placeKey=key')).pin.confirmations).toBe(1);
});

it('announces a contribution to a subscriber', async () => {
  const socket = new WebSocket(`${fakeApi.url}/pins/live?placeKey=key`);
  await once(socket, 'open');
  const announcement = once(socket, 'message');

  await sendRequest('POST', '/contributions', CONTRIBUTION);

  const [message] = await announcement;
  expect(JSON.parse(message)).toEqual({placeKey: 'key'});
});

it('serves an uploaded snapshot', async () => {
  const payload = {
    schemaVersion: 1,
    places: [{id: 'a'}],
    entrances: [],
    notes: [],
  };
  await sendRequest('POST', '/snapshots', {installationId: 'phone', payload});

  const [summary] = await getJson('/snapshots');

  expect(await getJson(`/snapshots/${summary.id}`)).toMatchObject({
    placeCount: 1,
    payload,
  });
});

it.each([400, 401, 429, 503])(
  'refuses requests with refusalStatus %i',
  async refusalStatus => {
    await sendRequest('PATCH', '/switches', {refusalStatus});

    expect((await sendRequest('GET', '/health')).status).toBe(refusalStatus);
  },
);

it('closes the connection while isOffline is set', async () => {
  await sendRequest('PATCH', '/switches', {isOffline: true});

  await expect(sendRequest('GET', '/health')).rejects.toThrow('fetch failed');
});

it('withholds the response during delayMs', async () => {
  await sendRequest('PATCH', '/switches', {delayMs: 60_000});

  await expect(
    fetch(`${fakeApi.url}/health`, {signal: AbortSignal.timeout(200)}),
  ).rejects.toThrow('timeout');
});

it('rejects an unknown switch', async () => {
  expect(
    (await sendRequest('PATCH', '/switches', {offline: true})).status,
  ).toBe(400);
});
