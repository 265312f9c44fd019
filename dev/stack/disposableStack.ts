import {randomBytes} from 'node:crypto';

import getPort from 'get-port';

import {formatLoopbackUrl, LOOPBACK_HOST} from '../serveHttp';
import {startDjangoBackend, type Backend} from './backend';
import {findRedisServer} from './prerequisites';
import {startPreviewServer} from './previewServer';
import {createManagementCommand} from './serverCommands';
import {runCommand, ServiceGroup} from './serviceGroup';
import {buildPreview} from './vite';

interface DisposableStack {
  previewUrl: string;
  stop: () => Promise<void>;
}

async function startRedis(group: ServiceGroup): Promise<string> {
  const port = await getPort();
  await group.startService(
    {
      name: 'redis',
      executable: findRedisServer(),
      arguments: [
        '--bind',
        LOOPBACK_HOST,
        '--port',
        String(port),
        '--save',
        '',
        '--logfile',
        'redis.log',
      ],
      workingDirectory: await group.createTemporaryDirectory(),
    },
    port,
  );
  return formatLoopbackUrl(port, 'redis');
}

/** Names a new database on the PostgreSQL server of DATABASE_URL. */
function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///');
  url.pathname = `/doormark_e2e_${randomBytes(4).toString('hex')}`;
  return url.href;
}

async function startDisposableBackend(
  group: ServiceGroup,
  usesRedis: boolean,
): Promise<Backend> {
  const environment = {
    DATABASE_URL: createDatabaseUrl(),
    SNAPSHOT_DIRECTORY: await group.createTemporaryDirectory(),
    // Lets each test choose its client IP, and so its rate limits, with X-Forwarded-For.
    NUM_PROXIES: '1',
  };
  const dropCommand = createManagementCommand('drop_database', environment);
  group.addCleanup(() => runCommand(dropCommand));
  return startDjangoBackend(group, {
    environment,
    redisUrl: usesRedis ? await startRedis(group) : undefined,
    apiPort: await getPort(),
  });
}

/**
 * Starts a production build of the preview and the Django server on free ports,
 * with their own database, so that several stacks can run at once.
 */
export async function startDisposableStack({
  usesRedis,
}: {
  usesRedis: boolean;
}): Promise<DisposableStack> {
  const group = new ServiceGroup();
  const buildDirectory = await group.createTemporaryDirectory();
  const startupTasks = [
    startDisposableBackend(group, usesRedis),
    buildPreview(buildDirectory),
  ] as const;
  try {
    const [backend] = await Promise.all(startupTasks);
    const previewUrl = await startPreviewServer(group, {
      backend,
      port: await getPort(),
      buildDirectory,
    });
    return {previewUrl, stop: () => group.stop()};
  } catch (error) {
    // A task that is still running could create its database after the cleanup.
    await Promise.allSettled(startupTasks);
    await group.stop();
    throw error;
  }
}
