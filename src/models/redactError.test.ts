import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {inspect} from 'node:util';

import axios from 'axios';
import initSqlJs from 'sql.js';

import {redactError} from './redactError';

const PRIVATE_TEXT = 'gatecode4471';

function serializeDeeply(value: unknown) {
  return inspect(value, {depth: 8, showHidden: true});
}

async function captureAxiosError() {
  const server = createServer((_request, response) => {
    response.writeHead(500, {Connection: 'close'}).end(PRIVATE_TEXT);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  return axios
    .post(
      `http://127.0.0.1:${port}/contributions`,
      {label: PRIVATE_TEXT, lat: 39.097935},
      {
        params: {q: PRIVATE_TEXT},
        headers: {Authorization: `Bearer ${PRIVATE_TEXT}`},
      },
    )
    .catch(error => error)
    .finally(() => server.close());
}

async function captureSqliteError() {
  const {Database} = await initSqlJs();
  const database = new Database();
  try {
    return database.exec("SELECT json_extract('{}', ?)", [PRIVATE_TEXT]);
  } catch (error) {
    return error;
  } finally {
    database.close();
  }
}

describe('redactError', () => {
  it('keeps the class name and the stack frames', () => {
    const redactedError = redactError(new TypeError(PRIVATE_TEXT));

    expect(redactedError.name).toBe('TypeError');
    expect(redactedError.stack).toMatch(
      /^TypeError\n {4}at .*redactError\.test\.ts/,
    );
  });

  it.each([
    '    at saveNote (address at index.android.bundle:1:2048)',
    '    at anonymous (address at /var/containers/Doormark.app/main.jsbundle:1:77)',
  ])('keeps the Hermes frame %j', frame => {
    const error = new Error(PRIVATE_TEXT);
    error.stack = `Error: ${PRIVATE_TEXT}\n${frame}`;

    expect(redactError(error).stack).toBe(`Error\n${frame}`);
  });

  it('drops the query, body, token and response of an axios error', async () => {
    const error = await captureAxiosError();

    const report = serializeDeeply(redactError(error));

    expect(error.response.data).toBe(PRIVATE_TEXT);
    expect(report).toContain('AxiosError');
    expect(report).not.toContain(PRIVATE_TEXT);
    expect(report).not.toContain('39.097935');
  });

  it('drops the bound value that a SQLite error quotes', async () => {
    const error = await captureSqliteError();

    expect(serializeDeeply(error)).toContain(PRIVATE_TEXT);
    expect(serializeDeeply(redactError(error))).not.toContain(PRIVATE_TEXT);
  });

  it.each([
    ['a cause', new Error('Write failed', {cause: new Error(PRIVATE_TEXT)})],
    ['a property', Object.assign(new Error(), {note: PRIVATE_TEXT})],
    ['the name', Object.assign(new Error(), {name: PRIVATE_TEXT})],
    [
      'a message line that resembles a frame',
      new Error(`Invalid note:\n    at ${PRIVATE_TEXT} (door.js:10:30)`),
    ],
    [
      'a stack that predates a rewritten message',
      Object.assign(new Error('Write failed'), {
        stack: `Error: Ring twice\n    at ${PRIVATE_TEXT} by 10:30:00`,
      }),
    ],
    ['a thrown string', PRIVATE_TEXT],
    ['a thrown object', {message: PRIVATE_TEXT}],
  ])('drops private text in %s', (_description, error) => {
    expect(serializeDeeply(redactError(error))).not.toContain(PRIVATE_TEXT);
  });
});
