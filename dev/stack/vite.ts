import {attempt} from 'es-toolkit';
import getPort from 'get-port';
import pWaitFor from 'p-wait-for';

import {formatLoopbackUrl, LOOPBACK_HOST} from '../serveHttp';
import type {Backend} from './backend';
import {runCommand, type Command, type ServiceGroup} from './serviceGroup';

const CONCURRENT_BUILD_PATTERN = /another Vite build process.*PID (\d+)/;
const BUILD_QUEUE_WAIT_OPTIONS = {interval: 250, timeout: 600_000};

function createViteCommand(viteArguments: string[]): Command {
  return {
    name: 'vite',
    executable: 'vite',
    arguments: [
      ...viteArguments,
      '--config=dev/preview/vite.config.mts',
      '--logLevel=warn',
    ],
  };
}

function hasProcessExited(processId: number): boolean {
  // Signal 0 only tests whether the process exists.
  const [error] = attempt(() => process.kill(processId, 0));
  return error !== null;
}

/** Vite runs one build of a project at a time, so this waits for any other to finish. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  try {
    await runCommand(
      createViteCommand([
        'build',
        `--outDir=${outputDirectory}`,
        '--emptyOutDir',
      ]),
    );
  } catch (error) {
    const otherProcessId = CONCURRENT_BUILD_PATTERN.exec(String(error))?.[1];
    if (!otherProcessId) {
      throw error;
    }
    await pWaitFor(
      () => hasProcessExited(Number(otherProcessId)),
      BUILD_QUEUE_WAIT_OPTIONS,
    );
    await buildPreview(outputDirectory);
  }
}

/** Serves the preview's sources with live reload, and returns the URL. */
export async function startViteServer(
  group: ServiceGroup,
  backendName: Backend['name'],
): Promise<string> {
  const port = await getPort();
  await group.startService(
    {
      ...createViteCommand([
        'dev',
        `--host=${LOOPBACK_HOST}`,
        `--port=${port}`,
        '--strictPort',
      ]),
      environment: {VITE_BACKEND_NAME: backendName},
    },
    port,
  );
  return formatLoopbackUrl(port);
}
