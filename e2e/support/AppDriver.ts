import type {FileChooser, Locator, Page} from '@playwright/test';
import {globSync, readFileSync} from 'node:fs';
import path from 'node:path';

import type {DataSet} from '../../dev/browser/previewControls';
import type {PreviewSettings} from '../../dev/browser/previewSettings';
import {API_URL} from './apiUrl';
import {waitUntilIdle} from './waitUntilIdle';

const SAMPLE_IMAGE_PATTERN = path.resolve(
  __dirname,
  '../../dev/sampleData/images/*.jpg',
);
const LAUNCH_TIMEOUT_MS = 100_000;
export const LONG_PRESS_DURATION_MS = 700;
/** Outlasts a test, so a slow operation ends only when the test changes its mode. */
const SLOW_DELAY_MS = 600_000;

interface OpenOptions {
  data?: DataSet;
  settings?: Partial<PreviewSettings>;
}

/** Pixels from the top left corner of the map. */
interface Position {
  x: number;
  y: number;
}

interface TestDocument<Content = string | Buffer> {
  fileName: string;
  content: Content;
}

/** Operates the simulated phone around the app. */
export class AppDriver {
  /** The interactive map of the top screen. */
  readonly mapCanvas: Locator;

  constructor(private readonly page: Page) {
    this.mapCanvas = page.getByRole('region', {name: 'Map canvas'}).last();
  }

  /** Without `data`, the app starts as a fresh install. */
  async open({data, settings}: OpenOptions = {}): Promise<void> {
    const parameters = new URLSearchParams({
      settings: JSON.stringify({
        apiBaseUrl: API_URL,
        slowDelayMs: SLOW_DELAY_MS,
        ...settings,
      }),
      ...(data && {data}),
    });
    await this.page.goto(`/?${parameters}`);
    await this.waitForLaunch();
  }

  /** Keeps the data and the settings. */
  async restart(): Promise<void> {
    await waitUntilIdle(this.page);
    await this.page.reload();
    await this.waitForLaunch();
  }

  updateSettings(changes: Partial<PreviewSettings>): Promise<void> {
    return this.page.evaluate(
      settings => window.previewControls.updateSettings(settings),
      changes,
    );
  }

  getLastOpenedUrl(): Promise<string | null> {
    return this.page.evaluate(
      () => window.previewControls.getSettings().lastOpenedUrl,
    );
  }

  getLastSharedText(): Promise<string | null> {
    return this.page.evaluate(
      () => window.previewControls.getSettings().lastSharedText,
    );
  }

  /** Backgrounds the app, advances both clocks and activates the app. */
  runInBackground(durationMs: number): Promise<void> {
    return this.page.evaluate(
      duration => window.previewControls.runInBackground(duration),
      durationMs,
    );
  }

  clearSecureStorage(): Promise<void> {
    return this.page.evaluate(() =>
      window.previewControls.clearSecureStorage(),
    );
  }

  deleteImageFiles(): Promise<void> {
    return this.page.evaluate(() => window.previewControls.deleteImageFiles());
  }

  /** No marker or control may cover `position`, which defaults to the center. */
  longPressMap(position?: Position): Promise<void> {
    return this.mapCanvas.click({position, delay: LONG_PRESS_DURATION_MS});
  }

  /** Presses `trigger`, and answers its file chooser with `imageCount` sample images. */
  async chooseImages(trigger: Locator, imageCount: number): Promise<void> {
    const samplePaths = globSync(SAMPLE_IMAGE_PATTERN).sort();
    const imagePaths = Array.from({length: imageCount}, () => samplePaths)
      .flat()
      .slice(0, imageCount);
    const fileChooser = await this.openFileChooser(trigger);
    await fileChooser.setFiles(imagePaths);
  }

  /** Presses `trigger`, and answers the document picker. */
  async chooseDocument(
    trigger: Locator,
    {fileName, content}: TestDocument,
  ): Promise<void> {
    const fileChooser = await this.openFileChooser(trigger);
    await fileChooser.setFiles({
      name: fileName,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }

  /** Simulates "Open with Pinfolio". */
  receiveDocument({fileName, content}: TestDocument): Promise<void> {
    return this.page.evaluate(
      ({name, bytes}) =>
        window.previewControls.receiveDocument(
          new File([new Uint8Array(bytes)], name),
        ),
      {name: fileName, bytes: [...Buffer.from(content)]},
    );
  }

  /** Presses `trigger`, and resolves with the file that the app shares or saves. */
  async captureDownload(trigger: Locator): Promise<TestDocument<Buffer>> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      trigger.click(),
    ]);
    return {
      fileName: download.suggestedFilename(),
      content: readFileSync(await download.path()),
    };
  }

  waitUntilIdle(): Promise<void> {
    return waitUntilIdle(this.page);
  }

  private async openFileChooser(trigger: Locator): Promise<FileChooser> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      trigger.click(),
    ]);
    return fileChooser;
  }

  private async waitForLaunch(): Promise<void> {
    await this.page.waitForFunction(() => 'previewControls' in window, null, {
      timeout: LAUNCH_TIMEOUT_MS,
      polling: 100,
    });
  }
}
