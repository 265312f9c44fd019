import {once} from 'node:events';
import {connect} from 'node:net';
import path from 'node:path';

import which from 'which';

import {LOOPBACK_HOST} from '../serveHttp';
import {SERVER_DIRECTORY} from './directories';

/** A failure whose message alone tells the developer what to do. */
export class StackError extends Error {}

function findExecutable(candidates: string[], errorMessage: string): string {
  const executablePath = candidates
    .map(candidate => which.sync(candidate, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    throw new StackError(errorMessage);
  }
  return executablePath;
}

export function findServerExecutable(name: string): string {
  return findExecutable(
    [path.join(SERVER_DIRECTORY, '.venv/bin', name)],
    `server/.venv/bin/${name} is missing. Run: poetry -C server install`,
  );
}

export function findChromium(): string {
  const {CHROMIUM_PATH} = process.env;
  return CHROMIUM_PATH
    ? findExecutable(
        [CHROMIUM_PATH],
        `CHROMIUM_PATH is not an executable: ${CHROMIUM_PATH}`,
      )
    : findExecutable(
        ['chromium', 'chromium-browser', 'google-chrome'],
        'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
      );
}

export function findRedisServer(): string {
  return findExecutable(
    ['redis-server'],
    'redis-server is not on PATH. Install Redis.',
  );
}

export async function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Returns the port in the environment variable `variableName`, or `defaultPort`, if it is free. */
export async function requireFreePort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const value = process.env[variableName] || defaultPort;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new StackError(
      `Invalid ${variableName}: expected 1 to 65535, received ${value}`,
    );
  }
  if (await isPortListening(port)) {
    throw new StackError(
      `Port ${port} is in use. Stop the process that uses it, or set ${variableName}.`,
    );
  }
  return port;
}
