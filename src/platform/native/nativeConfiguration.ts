import {trimEnd} from 'es-toolkit';
import {NativeModules} from 'react-native';
import Config from 'react-native-config';

import type {AppConfiguration} from '@/platform/configuration';

import {version} from '../../../app.json';

const LOCAL_API_PORT = 8000;

/** Returns null when the bundle is embedded in the app, as in a release build. */
function getMetroHostname(): string | null {
  const scriptUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  return scriptUrl.startsWith('http') ? new URL(scriptUrl).hostname : null;
}

function resolveApiBaseUrl(): string {
  const configuredUrl = trimEnd((Config.API_BASE_URL ?? '').trim(), '/');
  const metroHostname = getMetroHostname();
  if (metroHostname !== null) {
    return configuredUrl || `http://${metroHostname}:${LOCAL_API_PORT}`;
  }
  if (!configuredUrl.startsWith('https://')) {
    throw new Error(
      `Invalid API_BASE_URL: expected an https:// URL, received "${configuredUrl}"`,
    );
  }
  return configuredUrl;
}

export function readNativeConfiguration(): AppConfiguration {
  return {apiBaseUrl: resolveApiBaseUrl(), appVersion: version};
}
