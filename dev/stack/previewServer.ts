import type {IncomingMessage} from 'node:http';

import {createProxyServer} from 'http-proxy-3';
import sirv from 'sirv';

import {
  API_PATH,
  FAKE_API_SWITCHES_PATH,
  OFFLINE_COOKIE_NAME,
  SIGN_IN_CODES_PATH,
} from '../preview/proxyRoutes';
import {serveRequests} from '../serveHttp';
import type {Backend} from './backend';
import type {ServiceGroup} from './serviceGroup';

interface PreviewServerOptions {
  backend: Backend;
  port: number;
  /** The page comes from exactly one of `buildDirectory` and `viteUrl`. */
  buildDirectory?: string;
  viteUrl?: string;
}

/** Serves the preview, the API and the sign-in codes from one origin, and returns its URL. */
export async function startPreviewServer(
  group: ServiceGroup,
  {backend, port, buildDirectory, viteUrl}: PreviewServerOptions,
): Promise<string> {
  const serveBuild =
    buildDirectory && sirv(buildDirectory, {single: true, etag: true});
  // The client sees a failed target as a lost connection.
  const proxy = createProxyServer().on('error', (_, request) =>
    request.socket.destroy(),
  );

  /** Returns the proxy target of `request` and removes the API prefix from its URL. */
  function routeRequest(request: IncomingMessage): string | undefined {
    if (isApiRequest(request)) {
      request.url = request.url?.slice(API_PATH.length);
      return backend.apiUrl;
    }
    if (request.url === FAKE_API_SWITCHES_PATH) {
      return backend.apiUrl;
    }
    return request.url === SIGN_IN_CODES_PATH
      ? backend.signInCodesOrigin
      : viteUrl;
  }

  const {url, server, close} = await serveRequests((request, response) => {
    if (isOfflineApiRequest(request)) {
      return request.socket.destroy();
    }
    const target = routeRequest(request);
    return !target && serveBuild
      ? serveBuild(request, response)
      : proxy.web(request, response, {target});
  }, port);
  server.on('upgrade', (request, socket, head) =>
    isOfflineApiRequest(request)
      ? socket.destroy()
      : proxy.ws(request, socket, head, {target: routeRequest(request)}),
  );
  group.addCleanup(close);
  return url;
}

function isApiRequest({url = ''}: IncomingMessage): boolean {
  return url.startsWith(`${API_PATH}/`);
}

function isOfflineApiRequest(request: IncomingMessage): boolean {
  const {cookie = ''} = request.headers;
  return (
    isApiRequest(request) && cookie.includes(`${OFFLINE_COOKIE_NAME}=true`)
  );
}
