import {randomBytes} from 'node:crypto';

import {expect, type APIRequestContext} from '@playwright/test';

import type {components} from '@/api/generated/schema';
import type {SessionCredentials} from '@/platform/secureStorage';

import {API_PATH, SIGN_IN_CODES_PATH} from '../../dev/preview/proxyRoutes';
import type {SignInCode} from '../../dev/smtp-sink/signInCode';

type Schemas = components['schemas'];

export interface Account extends SessionCredentials {
  email: string;
}

/** Each email address has its own sign-in limits, so tests do not share one. */
export function createUniqueEmail(): string {
  return `driver.${randomBytes(3).toString('hex')}@doormark.test`;
}

/** Calls the API and the SMTP sink directly, to arrange and inspect server state. */
export class ServerClient {
  private readonly request: APIRequestContext;

  constructor(request: APIRequestContext) {
    this.request = request;
  }

  /** Returns the response's JSON body, and fails the test unless its status is 2xx. */
  async callApi<ResponseBody>(
    method: 'GET' | 'POST' | 'DELETE',
    path: string,
    {
      token,
      ...options
    }: {token?: string; data?: object; params?: Record<string, string>} = {},
  ): Promise<ResponseBody> {
    const response = await this.request.fetch(API_PATH + path, {
      ...options,
      method,
      headers: token ? {Authorization: `Bearer ${token}`} : {},
    });
    await expect(response).toBeOK();
    return JSON.parse((await response.text()) || 'null');
  }

  /** Waits for a sign-in email to `email` and returns the newest code. */
  async readSignInCode(email: string): Promise<string> {
    let code: string | undefined;
    await expect
      .poll(async () => {
        const response = await this.request.get(SIGN_IN_CODES_PATH);
        const signInCodes: SignInCode[] = await response.json();
        code = signInCodes.find(candidate => candidate.email === email)?.code;
        return code;
      }, `sign-in code for ${email}`)
      .toBeDefined();
    return code!;
  }

  async createAccount(): Promise<Account> {
    const email = createUniqueEmail();
    await this.callApi('POST', '/auth/request', {data: {email}});
    const code = await this.readSignInCode(email);
    const credentials = await this.callApi<SessionCredentials>(
      'POST',
      '/auth/verify',
      {data: {email, code}},
    );
    return {...credentials, email};
  }

  /** Creates, corrects or confirms a community pin as a new account. */
  async contributePin(
    contribution: Schemas['ContributionRequest'],
  ): Promise<Schemas['CommunityPin']> {
    const {token} = await this.createAccount();
    const {pin} = await this.callApi<Schemas['PinResponse']>(
      'POST',
      '/contributions',
      {token, data: contribution},
    );
    return pin!;
  }
}
