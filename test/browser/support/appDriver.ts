import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import type { DevState } from '../../../dev/browser/devState';
import type { StartupTask } from '../../../dev/browser/startupTask';

type Name = string | RegExp;
type FileInput = Parameters<Locator['setInputFiles']>[0];

const SLOW_STEP_TIMEOUT_MS = 120_000;

/** Operates the app through its accessible names, as a user would. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getControl(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name): Locator {
    return this.getControl('button', name);
  }

  getText(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getPhotoCells(): Locator {
    return this.getButton(/^Photo \d/);
  }

  tapButton(name: Name): Promise<void> {
    return this.getButton(name).click();
  }

  tapDialogButton(name: Name): Promise<void> {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  chooseOption(name: Name): Promise<void> {
    return this.getControl('radio', name).click();
  }

  toggleSwitch(name: Name): Promise<void> {
    return this.getControl('switch', name).click();
  }

  openTab(name: Name): Promise<void> {
    return this.getControl('tab', name).click();
  }

  fillField(name: Name, text: string): Promise<void> {
    return this.getControl('textbox', name).fill(text);
  }

  setDevState(changes: Partial<DevState>): Promise<void> {
    return this.page.evaluate((state) => window.devControls.set(state), changes);
  }

  setCameraPicture(jpegBytes: Uint8Array): Promise<void> {
    const url = `data:image/jpeg;base64,${Buffer.from(jpegBytes).toString('base64')}`;
    return this.setDevState({ camera: { url } });
  }

  async launchApp(url = '/'): Promise<void> {
    await this.page.goto(url);
    await this.waitForProjects();
  }

  async runStartupTask(task: StartupTask): Promise<void> {
    const reload = this.page.waitForEvent('load');
    await this.page.evaluate((startupTask) => window.devControls.runStartupTask(startupTask), task);
    await reload;
    await this.waitForProjects();
  }

  async waitForProjects(): Promise<void> {
    await this.getButton(/\d photos?/)
      .first()
      .waitFor({ timeout: SLOW_STEP_TIMEOUT_MS });
  }

  /** Starts on Projects and ends on the new project's screen. */
  async createProject(name: string): Promise<void> {
    await this.tapButton('New project');
    await this.fillField('Name', name);
    await this.tapButton('Save');
    await this.getButton('Edit project').waitFor();
  }

  async waitUntilStamped(): Promise<void> {
    await this.page.getByRole('button', { name: 'Last photo', disabled: false }).waitFor();
    await this.getText(/^Saving \d/).waitFor({ state: 'hidden', timeout: SLOW_STEP_TIMEOUT_MS });
  }

  /** In Camera: takes a photo and waits until it is stamped. */
  async takePhoto(): Promise<void> {
    await this.tapButton('Take photo');
    await this.getText(/^Saving \d/).waitFor();
    await this.waitUntilStamped();
  }

  /** Opens Camera, takes one photo in each of `devStates`, and goes back. */
  async takePhotos(...devStates: Partial<DevState>[]): Promise<void> {
    await this.tapButton('Open camera');
    for (const devState of devStates) {
      await this.setDevState(devState);
      await this.tapButton('Take photo');
    }
    await this.getText(/^Saving \d/).waitFor();
    await this.waitUntilStamped();
    await this.tapButton('Back');
  }

  async setCameraNote(note: string): Promise<void> {
    await this.tapButton(/^(Add|Edit) note$/);
    await this.fillField('Note', note);
    await this.tapButton('Save');
  }

  async pickFiles(buttonName: Name, files: FileInput): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapButton(buttonName);
    await (await chooser).setFiles(files);
  }

  /** Taps a button that opens the share sheet, and returns the shared file. */
  async receiveSharedFile(buttonName: Name): Promise<{ name: string; bytes: Buffer }> {
    const pendingDownload = this.page.waitForEvent('download', { timeout: SLOW_STEP_TIMEOUT_MS });
    await this.tapButton(buttonName);
    const download = await pendingDownload;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** On the Export screen. */
  async exportFormat(formatName: string): Promise<{ name: string; bytes: Buffer }> {
    await this.chooseOption(formatName);
    return this.receiveSharedFile('Create and share');
  }

  /** Lists every file in app storage except the database. */
  listStoredFiles(): Promise<string[]> {
    return this.page.evaluate(async () => {
      const paths: string[] = [];
      const directories = [{ prefix: '', handle: await navigator.storage.getDirectory() }];
      for (const { prefix, handle } of directories) {
        for await (const entry of handle.values()) {
          if (entry.kind === 'file') {
            paths.push(prefix + entry.name);
          } else if (entry.name !== 'expo-sqlite') {
            directories.push({ prefix: `${prefix}${entry.name}/`, handle: entry });
          }
        }
      }
      return paths.sort();
    });
  }
}
