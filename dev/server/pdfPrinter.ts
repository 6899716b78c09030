import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { type BrowserContext, chromium } from '@playwright/test';

import { getLaunchOptions } from './chromium';

let sharedContext: Promise<BrowserContext> | undefined;

async function createIsolatedContext(): Promise<BrowserContext> {
  const browser = await chromium.launch(getLaunchOptions());
  return browser.newContext({ javaScriptEnabled: false, offline: true });
}

/** Prints HTML as expo-print does on a phone, with scripts and network access off. */
export async function printHtmlToPdf(html: string): Promise<Buffer> {
  sharedContext ??= createIsolatedContext();
  const page = await (await sharedContext).newPage();
  // Chromium loads megabytes of HTML twice as fast from a file as through `setContent`.
  const directory = await mkdtemp(path.join(os.tmpdir(), 'plumbshot-print-'));
  const documentUrl = pathToFileURL(path.join(directory, 'report.html'));
  try {
    await writeFile(documentUrl, html);
    await page.route(
      ({ href }) => href !== documentUrl.href,
      (route) => route.abort(),
    );
    await page.goto(documentUrl.href);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await Promise.all([page.close(), rm(directory, { recursive: true })]);
  }
}
