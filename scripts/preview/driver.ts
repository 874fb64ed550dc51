import { TEST_PASSWORD, type Login } from '@dev/samples/logins';
import type { Locator, Page } from 'playwright-core';
import type { Preview } from './server';

export type Device = {
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  text: 'usual' | 'large';
  pixelRatio?: number;
};

export const PHONE: Device = { width: 390, height: 844, colorScheme: 'light', text: 'usual' };

/** A sheet covers the middle of the backdrop that closes it. */
const NEAR_THE_CORNER = { position: { x: 16, y: 8 } };

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'tab', 'switch'] as const;

export type Words = string | RegExp;

/** Uses the app in a browser the way a person would: by the words on the screen. */
export type Driver = {
  page: Page;
  /** What the page threw, which should be nothing. */
  errors: string[];
  control: (name: Words) => Locator;
  tap: (...names: Words[]) => Promise<void>;
  type: (label: string, text: string) => Promise<void>;
  see: (text: Words) => Promise<void>;
  codeFor: (login: Pick<Login, 'email'>) => string;
  signIn: (login: Pick<Login, 'email'>) => Promise<void>;
};

export async function openPhone(
  { browser, url, startTime, codes }: Preview,
  { width, height, colorScheme, text, pixelRatio = 2 }: Device = PHONE,
): Promise<Driver> {
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    colorScheme,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.message));
  // The fake clock logs what a timer throws. A failed request is logged too, but with no arguments.
  page.on('console', message => {
    if (message.type() === 'error' && message.args().length > 0) errors.push(message.text());
  });
  await page.clock.install({ time: startTime });
  await page.goto(`${url}?text=${text}`);

  const control = (name: Words): Locator =>
    CONTROL_ROLES.map(role => page.getByRole(role, { name, exact: true }))
      .reduce((anyRole, nextRole) => anyRole.or(nextRole))
      .first();

  const driver: Driver = {
    page,
    errors,
    control,
    async tap(...names) {
      for (const name of names) await control(name).click(name === 'Close' ? NEAR_THE_CORNER : {});
    },
    type: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),
    see: text => page.getByText(text).filter({ visible: true }).first().waitFor(),
    codeFor: ({ email }) => codes.get(email) ?? '',
    async signIn({ email }) {
      await driver.tap('Sign in');
      await driver.type('Email', email);
      await driver.type('Password', TEST_PASSWORD);
      await driver.tap('Sign in');
    },
  };
  return driver;
}
