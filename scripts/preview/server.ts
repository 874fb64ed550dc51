import { connectInProcess } from '@dev/api/inProcess';
import { serveOverHttp } from '@dev/api/overHttp';
import { createStandIn } from '@dev/api/standIn';
import { exportApp } from '@dev/expo';
import { seedLogins } from '@dev/samples/seed';
import { instantAt, localDateOf, type Instant } from '@rung/domain';
import express from 'express';
import getPort from 'get-port';
import { chromium, type Browser } from 'playwright-core';
import which from 'which';

export type Preview = {
  url: string;
  browser: Browser;
  /** Each phone's clock starts here, so that no run crosses midnight. */
  startTime: Instant;
  /** The latest one-time code for each email. */
  codes: Map<string, string>;
  close: () => Promise<void>;
};

export async function findChromium(): Promise<string> {
  const path = await which(process.env.CHROMIUM ?? 'chromium', { nothrow: true });
  if (!path) {
    throw new Error('Chromium was not found. Put `chromium` on the PATH, or its path in CHROMIUM.');
  }
  return path;
}

export function buildPreview(): void {
  exportApp('dev/preview', ['--platform', 'web']);
}

/** Serves the built preview with a stand-in API of its own, which holds the test logins. */
export async function startPreview(browserFlags: string[] = []): Promise<Preview> {
  const executablePath = await findChromium();

  const codes = new Map<string, string>();
  const standIn = createStandIn((email, code) => void codes.set(email, code));
  const today = localDateOf(Date.now());
  await seedLogins(connectInProcess(standIn), today);
  const port = await getPort({ host: '127.0.0.1' });
  const server = express()
    .use(express.static('dev/preview/dist'), serveOverHttp(standIn))
    .listen(port, '127.0.0.1');
  const browser = await chromium.launch({ executablePath, args: browserFlags });

  return {
    url: `http://127.0.0.1:${port}`,
    browser,
    startTime: instantAt(today, 9),
    codes,
    async close() {
      await browser.close();
      server.close();
    },
  };
}
