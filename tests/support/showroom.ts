import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { launchChromium, openDevice, signIn, WEB_DIR, type Device } from './browser';
import { startServer, type RunningServer, type ServerOptions } from './server';

export interface Showroom {
  readonly server: RunningServer;
  /** A new device at the sign-in screen. */
  open(options?: BrowserContextOptions): Promise<Page>;
  /** A new device, signed in and on Home. */
  openAs(user: { email: string; password: string }, options?: BrowserContextOptions): Promise<Page>;
}

/** The real server and Chromium for one test file. After each test its devices close, and any of their faults fails it. */
export function setUpShowroom({ chromiumArgs, ...serverOptions }: ServerOptions & { chromiumArgs?: string[] } = {}): Showroom {
  let server: RunningServer;
  let browser: Browser;
  const devices: Device[] = [];

  beforeAll(async () => {
    [server, browser] = await Promise.all([startServer({ webDir: WEB_DIR, ...serverOptions }), launchChromium(chromiumArgs)]);
  });
  afterEach(async () => {
    const used = devices.splice(0);
    const faults = used.flatMap((device) => device.faults);
    await Promise.all(used.map(({ page }) => page.context().close()));
    expect(faults).toEqual([]);
  });
  afterAll(async () => {
    await browser.close();
    await server.close();
  });

  async function blankPage(options?: BrowserContextOptions): Promise<Page> {
    const device = await openDevice(browser, options);
    devices.push(device);
    return device.page;
  }

  return {
    get server() {
      return server;
    },
    async open(options) {
      const page = await blankPage(options);
      await page.goto(server.url);
      return page;
    },
    async openAs(user, options) {
      const page = await blankPage(options);
      await signIn(page, server.url, user);
      return page;
    },
  };
}
