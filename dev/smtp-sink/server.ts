import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import {Hono} from 'hono';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

import {formatLoopbackUrl, LOOPBACK_HOST, serveHttp} from '../serveHttp';
import type {SignInCode} from './signInCode';

interface SmtpSink {
  smtpUrl: string;
  /** Responds with every `SignInCode` received, newest first. */
  codesUrl: string;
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

  const httpService = await serveHttp(
    new Hono().get('/', context => context.json(signInCodes)),
    0,
  );
  return {
    smtpUrl: formatLoopbackUrl(
      (tcpServer.address() as AddressInfo).port,
      'smtp',
    ),
    codesUrl: httpService.url,
    close: async () => {
      await httpService.close();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
