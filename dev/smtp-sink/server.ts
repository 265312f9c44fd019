import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import {Hono} from 'hono';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

import {SIGN_IN_CODES_PATH} from '../preview/proxyRoutes';
import {formatLoopbackUrl, LOOPBACK_HOST, serveHonoApp} from '../serveHttp';
import type {SignInCode} from './signInCode';

interface SmtpSink {
  smtpUrl: string;
  /** Serves every `SignInCode` received, newest first, at `SIGN_IN_CODES_PATH`. */
  httpUrl: string;
  close: () => Promise<void>;
}

/** Accepts mail on a free loopback port, delivers none, and records the sign-in codes in it. */
export async function startSmtpSink(
  onSignInCode?: (signInCode: SignInCode) => void,
): Promise<SmtpSink> {
  const signInCodes: SignInCode[] = [];

  function recordMessage(email: string, text: string): void {
    const code = /\b\d{6}\b/.exec(text)?.[0];
    if (code) {
      const signInCode = {email, code, receivedAt: new Date().toISOString()};
      signInCodes.unshift(signInCode);
      onSignInCode?.(signInCode);
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onData(stream, {envelope}, callback) {
      simpleParser(stream).then(({text = ''}) => {
        envelope.rcptTo.forEach(({address}) => recordMessage(address, text));
        callback();
      }, callback);
    },
  });
  // Without a listener, a client's connection reset would end the process.
  smtpServer.on('error', error => console.warn(`SMTP sink: ${error.message}`));
  const tcpServer = smtpServer.listen(0, LOOPBACK_HOST);
  await once(tcpServer, 'listening');

  const httpService = await serveHonoApp(
    new Hono().get(SIGN_IN_CODES_PATH, context => context.json(signInCodes)),
    0,
  );
  return {
    smtpUrl: formatLoopbackUrl(
      (tcpServer.address() as AddressInfo).port,
      'smtp',
    ),
    httpUrl: httpService.url,
    close: async () => {
      await httpService.close();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
