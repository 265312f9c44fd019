import {aborted, parseArgs} from 'node:util';

import {startFakeApi} from '../fake-api/server';
import {
  formatSearchQuery,
  listSampleAddresses,
  SAMPLE_STATE_CODE,
} from '../sampleAddresses';
import {formatLoopbackUrl, LOOPBACK_HOST} from '../serveHttp';
import {startDjangoBackend, type Backend} from './backend';
import {requireFreePort, StackError} from './prerequisites';
import {startPreviewServer} from './previewServer';
import {ServiceGroup} from './serviceGroup';
import {startViteServer} from './vite';
import type {SignInCode} from '../smtp-sink/signInCode';

const {values: flags} = parseArgs({
  options: {
    census: {type: 'boolean'},
    'fake-api': {type: 'boolean'},
    lan: {type: 'boolean'},
  },
});

// A phone needs only Metro and the API. Everything else stays on the loopback interface.
const phoneFacingHost = flags.lan ? '0.0.0.0' : LOOPBACK_HOST;

function printSignInCode({email, code}: SignInCode): void {
  console.log(`Sign-in code for ${email}: ${code}`);
}

async function startBackend(
  group: ServiceGroup,
  apiPort: number,
  adminPort?: number,
): Promise<Backend> {
  if (flags['fake-api']) {
    const {url, close} = await startFakeApi({
      port: apiPort,
      host: phoneFacingHost,
      onSignInCode: printSignInCode,
    });
    group.addCleanup(close);
    return {
      name: 'fake-api',
      apiUrl: url,
      signInCodesOrigin: url,
      seedSummary: 'The fake API starts empty. Its switches are in the panel.',
    };
  }
  return startDjangoBackend(group, {
    apiPort,
    apiHost: phoneFacingHost,
    adminPort,
    usesCensusGeocoder: flags.census,
    redisUrl: process.env.REDIS_URL,
    onSignInCode: printSignInCode,
  });
}

async function startServices(group: ServiceGroup): Promise<void> {
  const previewPort = await requireFreePort('PREVIEW_PORT', 5173);
  const apiPort = await requireFreePort('API_PORT', 8000);
  const metroPort = await requireFreePort('RCT_METRO_PORT', 8081);
  const adminPort = flags['fake-api']
    ? undefined
    : await requireFreePort('ADMIN_PORT', 8001);

  console.log('Starting Doormark…');
  const backend = await startBackend(group, apiPort, adminPort);
  const [viteUrl] = await Promise.all([
    startViteServer(group, backend.name),
    group.startService(
      {
        name: 'metro',
        executable: 'react-native',
        arguments: [
          'start',
          '--no-interactive',
          `--host=${phoneFacingHost}`,
          `--port=${metroPort}`,
        ],
      },
      metroPort,
    ),
  ]);
  const previewUrl = await startPreviewServer(group, {
    backend,
    port: previewPort,
    viteUrl,
  });

  const summaryLines = [
    '\nDoormark is running. Press Ctrl-C to stop.\n',
    `  Preview  ${previewUrl}`,
    `  Panel    ${previewUrl}/panel`,
    `  API      ${backend.apiUrl}`,
    adminPort && `  Admin    ${formatLoopbackUrl(adminPort)}/admin/`,
    `  Metro    ${formatLoopbackUrl(metroPort)}\n`,
    flags.lan
      ? 'Metro and the API are open to your local network.\n'
      : 'For a phone on your Wi-Fi network, add: -- --lan\n',
    `Sample addresses in ${SAMPLE_STATE_CODE}:`,
    ...listSampleAddresses(SAMPLE_STATE_CODE).map(
      address => `  ${formatSearchQuery(address)}`,
    ),
    `\n${backend.seedSummary}\n`,
  ];
  console.log(summaryLines.filter(Boolean).join('\n'));
}

async function runUntilInterrupted(): Promise<void> {
  const group = new ServiceGroup();
  let isInterrupted = false;
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => {
      isInterrupted = true;
      group.abort();
    });
  }
  try {
    await startServices(group);
    await aborted(group.signal, group);
    group.signal.throwIfAborted();
  } catch (error) {
    if (!isInterrupted) {
      console.error(error instanceof StackError ? error.message : error);
      process.exitCode = 1;
    }
  } finally {
    await group.stop();
  }
}

runUntilInterrupted();
