import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';

export const WEB_DIR = resolve(process.env.WEB_DIR ?? 'dist/web');
export const PHONE: BrowserContextOptions = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const DESKTOP: BrowserContextOptions = { viewport: { width: 1440, height: 900 } };

const LOCAL = /^(data:|blob:|about:|(https?|wss?):\/\/(127\.0\.0\.1|localhost)[:/])/;

export function launchChromium(args: string[] = []): Promise<Browser> {
  const executablePath = process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath, args });
}

export interface Device {
  page: Page;
  /** Uncaught errors, refusals by the content security policy, and requests that left this machine. */
  faults: string[];
}

/** A browser context of its own. The service worker is off unless the options allow it, since it downloads the whole app. */
export async function openDevice(browser: Browser, options: BrowserContextOptions = PHONE): Promise<Device> {
  const context = await browser.newContext({ timezoneId: 'Asia/Kolkata', locale: 'en-IN', serviceWorkers: 'block', ...options });
  const faults: string[] = [];
  context.setDefaultTimeout(20_000);
  context.on('weberror', (error) => faults.push(error.error().stack ?? error.error().message));
  context.on('console', (message) => message.text().includes('Content Security Policy') && faults.push(message.text()));
  context.on('request', (request) => !LOCAL.test(request.url()) && faults.push(`Request to ${request.url()}`));
  return { page: await context.newPage(), faults };
}

/** Signs in through the screen, and waits for Home. */
export async function signIn(page: Page, serverUrl: string, user: { email: string; password: string }): Promise<void> {
  await page.goto(`${serverUrl}/app/sign-in`);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}
