import path from 'node:path';

import {REPOSITORY_DIRECTORY, SERVER_DIRECTORY} from './directories';
import {findServerExecutable} from './prerequisites';
import type {Command} from './serviceGroup';

type Environment = Command['environment'];

const SITES = {
  api: {
    application: 'config.asgi:application',
    settingsModule: 'development.settings',
  },
  admin: {
    application: 'config.admin_asgi:application',
    settingsModule: 'development.admin_settings',
  },
};

function createServerCommand(
  name: string,
  executableName: string,
  commandArguments: string[],
  environment: Environment,
): Command {
  return {
    name,
    executable: findServerExecutable(executableName),
    arguments: commandArguments,
    workingDirectory: SERVER_DIRECTORY,
    environment: {
      PYTHONPATH: path.join(REPOSITORY_DIRECTORY, 'dev/server'),
      PYTHONUNBUFFERED: '1',
      DJANGO_SETTINGS_MODULE: SITES.api.settingsModule,
      ...environment,
    },
  };
}

export function createManagementCommand(
  name: string,
  environment: Environment,
): Command {
  return createServerCommand(name, 'python', ['manage.py', name], environment);
}

export function createDaphneCommand(
  siteName: keyof typeof SITES,
  host: string,
  port: number,
  environment: Environment,
): Command {
  const {application, settingsModule} = SITES[siteName];
  return createServerCommand(
    siteName,
    'daphne',
    [
      `--bind=${host}`,
      `--port=${port}`,
      // The access log of higher verbosities prints search queries.
      '--verbosity=0',
      '--application-close-timeout=60',
      '--websocket-max-message-size=1024',
      '--websocket-max-frame-size=1024',
      application,
    ],
    {...environment, DJANGO_SETTINGS_MODULE: settingsModule},
  );
}

export function createCeleryCommand(
  subcommand: 'worker' | 'beat',
  subcommandArguments: string[],
  environment: Environment,
): Command {
  return createServerCommand(
    subcommand,
    'celery',
    [
      '--app=config',
      '--quiet',
      subcommand,
      '--loglevel=WARNING',
      ...subcommandArguments,
    ],
    environment,
  );
}
