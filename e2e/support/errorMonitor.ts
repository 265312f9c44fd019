import type {ConsoleMessage, Page} from '@playwright/test';

import {API_PATH} from '../../dev/preview/proxyRoutes';
import {LOOPBACK_HOST} from '../../dev/serveHttp';

/** Chromium logs each failed API call, which tests provoke on purpose. Status 500 is always a defect. */
function isApiFailureLog(message: ConsoleMessage): boolean {
  const text = message.text();
  if (text.startsWith('WebSocket connection to')) {
    return text.includes(`${API_PATH}/`);
  }
  return (
    text.startsWith('Failed to load resource') &&
    message.location().url.includes(`${API_PATH}/`) &&
    !text.includes('status of 500')
  );
}

/** Collects a page's console errors, uncaught errors and requests to external hosts. */
export class ErrorMonitor {
  private readonly errorMessages: string[] = [];
  private readonly allowedSubstrings: string[] = [];

  constructor(page: Page) {
    page.on('console', message => {
      if (message.type() === 'error' && !isApiFailureLog(message)) {
        this.errorMessages.push(message.text());
      }
    });
    page.on('pageerror', error =>
      this.errorMessages.push(`Uncaught ${error.stack || error.message}`),
    );
    page.on('request', request => {
      const {hostname} = new URL(request.url());
      if (hostname && hostname !== LOOPBACK_HOST) {
        this.errorMessages.push(`Request to external host ${hostname}`);
      }
    });
  }

  allowErrorsContaining(substring: string): void {
    this.allowedSubstrings.push(substring);
  }

  listUnexpectedErrors(): string[] {
    return this.errorMessages.filter(
      message =>
        !this.allowedSubstrings.some(substring => message.includes(substring)),
    );
  }
}
