import { type BrowserContext, chromium } from '@playwright/test';

import { getLaunchOptions } from './chromium';

let sharedContext: Promise<BrowserContext> | undefined;

async function createIsolatedContext(): Promise<BrowserContext> {
  const browser = await chromium.launch(getLaunchOptions());
  const context = await browser.newContext({ javaScriptEnabled: false, offline: true });
  await context.route('**', (route) => route.abort());
  return context;
}

/** Prints HTML as expo-print does on a phone, with scripts and network access off. */
export async function printHtmlToPdf(html: string): Promise<Buffer> {
  sharedContext ??= createIsolatedContext();
  const page = await (await sharedContext).newPage();
  try {
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await page.close();
  }
}
