import {setTimeout} from 'node:timers/promises';

import type {HttpBindings} from '@hono/node-server';
import {Hono, type MiddlewareHandler} from 'hono';
import {WebSocketServer, type WebSocket} from 'ws';

import type {components} from '@/api/generated/schema';

import {
  FAKE_API_SWITCHES_PATH,
  SIGN_IN_CODES_PATH,
} from '../preview/proxyRoutes';
import {serveHonoApp} from '../serveHttp';
import {createRoutes} from './routes';
import {fakeApiSwitchesSchema, type FakeApiSwitches} from './switches';
import type {SignInCode} from '../smtp-sink/signInCode';

type ApiError = components['schemas']['ApiError'];

interface FakeApiOptions {
  port: number;
  host?: string;
  onSignInCode?: (signInCode: SignInCode) => void;
}

const ERRORS_BY_STATUS = {
  400: {code: 'invalid_request', message: 'The server refused this request.'},
  401: {code: 'not_authenticated', message: 'Sign in again.'},
  404: {code: 'not_found', message: 'Not found.'},
  429: {code: 'rate_limited', message: 'Too many requests.'},
  503: {code: 'service_unavailable', message: 'Try again later.'},
} satisfies Record<number, ApiError>;

function applySwitches(
  switches: FakeApiSwitches,
): MiddlewareHandler<{Bindings: HttpBindings}> {
  return async (context, next) => {
    await setTimeout(switches.delayMs, undefined, {ref: false});
    if (switches.isOffline) {
      context.env.incoming.socket.destroy();
      return context.body(null);
    }
    if (switches.refusalStatus) {
      return context.json(
        ERRORS_BY_STATUS[switches.refusalStatus],
        switches.refusalStatus,
        {'Retry-After': '60'},
      );
    }
    return next();
  };
}

/** Serves the API from memory, with `/switches` and `/sign-in-codes` as control routes. */
export async function startFakeApi({
  port,
  host,
  onSignInCode,
}: FakeApiOptions): Promise<{url: string; close: () => Promise<void>}> {
  const switches = fakeApiSwitchesSchema.parse({});
  const signInCodes: SignInCode[] = [];
  const placeKeysBySocket = new Map<WebSocket, string | null>();
  const routes = createRoutes({
    onSignInCode: signInCode => {
      signInCodes.unshift(signInCode);
      onSignInCode?.(signInCode);
    },
    onPinChange: placeKey =>
      placeKeysBySocket.forEach((subscribedPlaceKey, socket) => {
        if (subscribedPlaceKey === placeKey) {
          socket.send(JSON.stringify({placeKey}));
        }
      }),
  });

  const app = new Hono()
    .get(SIGN_IN_CODES_PATH, context => context.json(signInCodes))
    .get(FAKE_API_SWITCHES_PATH, context => context.json(switches))
    .patch(FAKE_API_SWITCHES_PATH, async context => {
      const {data, error} = fakeApiSwitchesSchema.safeParse({
        ...switches,
        ...(await context.req.json()),
      });
      return error
        ? context.json({...ERRORS_BY_STATUS[400], message: error.message}, 400)
        : context.json(Object.assign(switches, data));
    })
    .use(applySwitches(switches))
    .route('/', routes)
    .notFound(context => context.json(ERRORS_BY_STATUS[404], 404));

  const {url, server, close} = await serveHonoApp(app, port, host);
  new WebSocketServer({server, path: '/pins/live'}).on(
    'connection',
    (socket, request) => {
      placeKeysBySocket.set(
        socket,
        new URL(request.url ?? '', url).searchParams.get('placeKey'),
      );
      // Without a listener, a malformed frame would end the process.
      socket.on('error', () => socket.terminate());
      socket.on('close', () => placeKeysBySocket.delete(socket));
    },
  );
  return {url, close};
}
