import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';

import type {Page, Request} from '@playwright/test';

import type {MapCamera} from '@/platform/map';
import type {SqlValue} from '@/platform/sql';

import {ErrorMonitor} from './errorMonitor';
import type {Account} from './serverClient';
import {
  CRASH_REPORT_PREFIX,
  STARTUP_REQUEST_STORAGE_KEY,
  type PreviewSwitches,
  type StartupRequest,
} from '../../dev/preview/previewControls';
import {API_PATH} from '../../dev/preview/proxyRoutes';
import type {DatabaseSeed} from '../../dev/testing/seedDatabase';

interface OpenAppOptions extends DatabaseSeed {
  /** Starts signed in to this account. */
  account?: Account;
  switches?: Partial<PreviewSwitches>;
}

interface TextFile {
  name: string;
  text: string;
}

/** One installation of the app, with the device controls that a user has outside it. */
export class Phone {
  readonly page: Page;
  readonly errorMonitor: ErrorMonitor;
  /** Each URL passed to `Linking.openURL`. None is loaded. */
  readonly openedUrls: string[] = [];
  /** Each API request that the app attempted, also while offline. */
  readonly apiRequests: Request[] = [];

  private constructor(page: Page) {
    this.page = page;
    this.errorMonitor = new ErrorMonitor(page);
    page.on('request', request => {
      if (new URL(request.url()).pathname.startsWith(`${API_PATH}/`)) {
        this.apiRequests.push(request);
      }
    });
  }

  static async attachToPage(page: Page): Promise<Phone> {
    const phone = new Phone(page);
    // react-native-web implements Linking.openURL with window.open.
    await page.exposeFunction('open', (url: string) =>
      phone.openedUrls.push(url),
    );
    return phone;
  }

  /** Starts a new installation, past the safety notice unless `settings` says otherwise. */
  async openApp({
    account,
    switches = {},
    settings,
    ...seed
  }: OpenAppOptions = {}): Promise<void> {
    this.allowProvokedCrashReports(switches);
    const accountSettings = account && {uid: account.uid, email: account.email};
    await this.setStartupRequest({
      shouldReset: true,
      switches,
      credentials: account && {uid: account.uid, token: account.token},
      seed: {
        ...seed,
        settings: {safetyAcknowledged: true, ...accountSettings, ...settings},
      },
    });
    await this.restartApp();
  }

  /** Keeps the database, the credentials and the switches. */
  async restartApp(): Promise<void> {
    await this.page.goto('/');
    await this.page.waitForFunction(
      () => window.preview?.fakes.splashScreen.isVisible === false,
    );
  }

  async setSwitches(switches: Partial<PreviewSwitches>): Promise<void> {
    this.allowProvokedCrashReports(switches);
    await this.page.evaluate(
      changes => window.preview.updateSwitches(changes),
      switches,
    );
  }

  readClipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Returns the file that `triggerSave` makes the app save or share. */
  async captureSavedFile(triggerSave: () => Promise<void>): Promise<TextFile> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      triggerSave(),
    ]);
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  /** Selects the file in the picker that `openPicker` opens. */
  async pickFile(
    {name, text}: TextFile,
    openPicker: () => Promise<void>,
  ): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      openPicker(),
    ]);
    await fileChooser.setFiles({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(text),
    });
  }

  /** Drags the topmost map by an offset in dp. */
  async dragMap(offset: {x: number; y: number}): Promise<void> {
    const canvas = this.page.getByTestId('map-canvas').last();
    const {width, height} = (await canvas.boundingBox())!;
    // Left of the center, where the pin would take the drag.
    const position = {x: width / 4, y: height / 2};
    await canvas.hover({position});
    const {x, y} = (await canvas.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(
      x + position.x + offset.x,
      y + position.y + offset.y,
      {steps: 5},
    );
    await this.page.mouse.up();
  }

  getMapCamera(): Promise<MapCamera> {
    return this.page.evaluate(() =>
      window.preview.fakes.map.getTopCanvas().getCamera(),
    );
  }

  executeSql(
    statement: string,
    parameters: SqlValue[] = [],
  ): Promise<Record<string, SqlValue>[]> {
    return this.page.evaluate(
      query =>
        window.preview.fakes.sql.execute(query.statement, query.parameters),
      {statement, parameters},
    );
  }

  private allowProvokedCrashReports({
    databaseMode = 'working',
  }: Partial<PreviewSwitches>): void {
    if (databaseMode !== 'working') {
      this.errorMonitor.allowErrorsContaining(CRASH_REPORT_PREFIX);
    }
  }

  private async setStartupRequest(
    startupRequest: StartupRequest,
  ): Promise<void> {
    await this.page.addInitScript(
      ({requestId, storageKey, json}) => {
        // An init script runs at every navigation, but the request applies once.
        if (!sessionStorage.getItem(requestId)) {
          sessionStorage.setItem(requestId, 'applied');
          localStorage.setItem(storageKey, json);
        }
      },
      {
        requestId: randomUUID(),
        storageKey: STARTUP_REQUEST_STORAGE_KEY,
        json: JSON.stringify(startupRequest),
      },
    );
  }
}
