import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';

import {execa, type ExecaReturnValue, type Options} from 'execa';
import pWaitFor from 'p-wait-for';

import {REPOSITORY_DIRECTORY} from './directories';
import {isPortListening, StackError} from './prerequisites';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;

export interface Command {
  name: string;
  executable: string;
  arguments: string[];
  workingDirectory?: string;
  environment?: Record<string, string | undefined>;
}

function createProcessOptions(command: Command): Options {
  return {
    cwd: command.workingDirectory ?? REPOSITORY_DIRECTORY,
    env: command.environment,
    preferLocal: true,
    reject: false,
    stdin: 'ignore',
  };
}

function describeExit(
  {name, executable}: Command,
  {exitCode, signal}: ExecaReturnValue,
): string {
  if (signal) {
    return `${name} exited with ${signal}.`;
  }
  return exitCode === undefined
    ? `${name} could not start: executable=${executable}`
    : `${name} exited with code ${exitCode}.`;
}

/** Owns processes and other resources, and releases them in reverse order. */
export class ServiceGroup {
  private readonly cleanups: (() => Promise<unknown>)[] = [];
  private readonly abortController = new AbortController();

  /** Aborted by `abort`, or with a `StackError` when a service exits by itself. */
  readonly signal = this.abortController.signal;

  /** Interrupts the start-up. The caller still calls `stop`. */
  abort(): void {
    this.abortController.abort();
  }

  addCleanup(cleanup: () => Promise<unknown>): void {
    this.cleanups.unshift(cleanup);
  }

  async createTemporaryDirectory(): Promise<string> {
    const directory = await mkdtemp(path.join(tmpdir(), 'doormark-'));
    this.addCleanup(() => rm(directory, {recursive: true, force: true}));
    return directory;
  }

  /** Starts a long-running process and, given a `port`, waits until it listens there. */
  async startService(command: Command, port?: number): Promise<void> {
    this.signal.throwIfAborted();
    const subprocess = execa(command.executable, command.arguments, {
      ...createProcessOptions(command),
      all: true,
      buffer: false,
    });
    createInterface(subprocess.all!).on('line', line =>
      console.log(`[${command.name}] ${line}`),
    );
    const exit = subprocess.then(result =>
      this.abortController.abort(new StackError(describeExit(command, result))),
    );
    this.addCleanup(() => {
      subprocess.kill();
      return exit;
    });
    if (port !== undefined) {
      await this.waitUntilListening(command.name, port);
    }
  }

  async stop(): Promise<void> {
    this.abort();
    for (const cleanup of this.cleanups.splice(0)) {
      // One failed cleanup must not leave the remaining processes running.
      await cleanup().catch(console.error);
    }
  }

  private async waitUntilListening(name: string, port: number): Promise<void> {
    const message = new StackError(
      `${name} did not listen on port ${port} within ${STARTUP_TIMEOUT_MS} ms.`,
    );
    await pWaitFor(
      () => {
        this.signal.throwIfAborted();
        return isPortListening(port);
      },
      {
        interval: POLL_INTERVAL_MS,
        timeout: {milliseconds: STARTUP_TIMEOUT_MS, message},
      },
    );
  }
}

/** Runs `command` to completion and returns its standard output. */
export async function runCommand(command: Command): Promise<string> {
  const result = await execa(
    command.executable,
    command.arguments,
    createProcessOptions(command),
  );
  if (result.failed) {
    throw new StackError(result.stderr || describeExit(command, result));
  }
  return result.stdout;
}
