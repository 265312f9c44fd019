import path from 'node:path';

import {startFakeGeocoder} from '../fake-geocoder/server';
import {formatLoopbackUrl, LOOPBACK_HOST} from '../serveHttp';
import {
  createCeleryCommand,
  createDaphneCommand,
  createManagementCommand,
} from './serverCommands';
import {runCommand, type Command, type ServiceGroup} from './serviceGroup';
import {startSmtpSink} from '../smtp-sink/server';
import type {SignInCode} from '../smtp-sink/signInCode';

interface BackendOptions {
  apiPort: number;
  apiHost?: string;
  /** Without it, the admin site is not started. */
  adminPort?: number;
  usesCensusGeocoder?: boolean;
  /** With it, a Celery worker and the scheduler are started. */
  redisUrl?: string;
  environment?: Command['environment'];
  onSignInCode?: (signInCode: SignInCode) => void;
}

export interface Backend {
  name: 'django' | 'census' | 'fake-api';
  apiUrl: string;
  signInCodesOrigin: string;
  /** Printable text that lists the test logins and seeded pins. */
  seedSummary: string;
}

/** Migrates and seeds the database, then starts Django with the services that it calls. */
export async function startDjangoBackend(
  group: ServiceGroup,
  options: BackendOptions,
): Promise<Backend> {
  const {apiPort, apiHost = LOOPBACK_HOST, adminPort, redisUrl} = options;
  const smtpSink = await startSmtpSink(options.onSignInCode);
  group.addCleanup(smtpSink.close);
  const environment: Command['environment'] = {
    ...options.environment,
    EMAIL_URL: smtpSink.smtpUrl,
    REDIS_URL: redisUrl,
  };
  if (!options.usesCensusGeocoder) {
    const geocoder = await startFakeGeocoder(0);
    group.addCleanup(geocoder.close);
    environment.CENSUS_GEOCODER_URL = geocoder.url;
  }

  const seedSummary = await runCommand(
    createManagementCommand('prepare_database', environment),
  );

  if (redisUrl) {
    const schedulePath = path.join(
      await group.createTemporaryDirectory(),
      'schedule',
    );
    await group.startService(
      createCeleryCommand('worker', ['--concurrency=2'], environment),
    );
    await group.startService(
      createCeleryCommand('beat', [`--schedule=${schedulePath}`], environment),
    );
  }
  const apiCommand = createDaphneCommand('api', apiHost, apiPort, environment);
  const startupTasks = [group.startService(apiCommand, apiPort)];
  if (adminPort !== undefined) {
    const adminCommand = createDaphneCommand(
      'admin',
      LOOPBACK_HOST,
      adminPort,
      environment,
    );
    startupTasks.push(group.startService(adminCommand, adminPort));
  }
  await Promise.all(startupTasks);
  return {
    name: options.usesCensusGeocoder ? 'census' : 'django',
    apiUrl: formatLoopbackUrl(apiPort),
    signInCodesOrigin: smtpSink.httpUrl,
    seedSummary,
  };
}
