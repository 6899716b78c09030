import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium, type Page } from '@playwright/test';
import { Mutex } from 'async-mutex';

import { getLaunchOptions } from './chromium';

const pageMutex = new Mutex();
let sharedPage: Page | undefined;

async function getIsolatedPage(): Promise<Page> {
  if (!sharedPage || sharedPage.isClosed()) {
    // Playwright's own handlers would keep the server running after these signals.
    const browser = await chromium.launch({
      ...getLaunchOptions(),
      handleSIGTERM: false,
      handleSIGHUP: false,
    });
    sharedPage = await browser.newPage({ javaScriptEnabled: false, offline: true });
  }
  return sharedPage;
}

/** Prints HTML as expo-print does on a phone, with scripts and network access off. */
export function printHtmlToPdf(html: string): Promise<Buffer> {
  return pageMutex.runExclusive(async () => {
    const page = await getIsolatedPage();
    // Chromium loads megabytes of HTML twice as fast from a file as through `setContent`.
    const directory = await mkdtemp(path.join(os.tmpdir(), 'plumbshot-print-'));
    const documentUrl = pathToFileURL(path.join(directory, 'report.html'));
    try {
      await writeFile(documentUrl, html);
      await page.unrouteAll();
      await page.route(
        ({ href }) => href !== documentUrl.href,
        (route) => route.abort(),
      );
      await page.goto(documentUrl.href);
      return await page.pdf({ format: 'A4', printBackground: true });
    } finally {
      await rm(directory, { recursive: true });
    }
  });
}
