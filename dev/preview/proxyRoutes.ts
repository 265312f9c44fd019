export const API_PATH = '/api';
export const SIGN_IN_CODES_PATH = '/sign-in-codes';
export const FAKE_API_SWITCHES_PATH = '/switches';

/** While this cookie is `true`, the proxy closes each API connection without a response. */
export const OFFLINE_COOKIE_NAME = 'doormarkPreviewOffline';
