import {formatLoopbackUrl, LOOPBACK_HOST} from '../serveHttp';
import type {Backend} from './backend';
import {runCommand, type Command, type ServiceGroup} from './serviceGroup';

function createViteCommand(viteArguments: string[]): Command {
  return {
    name: 'preview',
    executable: 'vite',
    arguments: [
      ...viteArguments,
      '--config=dev/preview/vite.config.mts',
      '--logLevel=warn',
    ],
  };
}

export async function buildPreview(outputDirectory: string): Promise<void> {
  await runCommand(
    createViteCommand([
      'build',
      `--outDir=${outputDirectory}`,
      '--emptyOutDir',
    ]),
  );
}

/** Serves `buildDirectory`, or the sources with live reload when it is omitted. Returns the URL. */
export async function startPreviewServer(
  group: ServiceGroup,
  {
    backend,
    port,
    buildDirectory,
  }: {backend: Backend; port: number; buildDirectory?: string},
): Promise<string> {
  const subcommand = buildDirectory
    ? ['preview', `--outDir=${buildDirectory}`]
    : ['dev'];
  await group.startService(
    {
      ...createViteCommand([
        ...subcommand,
        `--host=${LOOPBACK_HOST}`,
        `--port=${port}`,
        '--strictPort',
      ]),
      environment: {
        PREVIEW_API_URL: backend.apiUrl,
        PREVIEW_SIGN_IN_CODES_URL: backend.signInCodesUrl,
        VITE_BACKEND_NAME: backend.name,
      },
    },
    port,
  );
  return formatLoopbackUrl(port);
}
