import type { Locator } from 'playwright-core';
import type { Driver, Words } from '../../preview/driver';

export type Tour = (driver: Driver & { shoot: (screen: string) => Promise<void> }) => Promise<void>;

const MOST_SWIPES = 20;
const SWIPE = { points: 300, ms: 100 };

/** A long screen draws only what is near, so this swipes down until the target is there. */
async function swipeTo(target: Locator): Promise<void> {
  const page = target.page();
  for (let swipe = 0; swipe < MOST_SWIPES && !(await target.isVisible()); swipe += 1) {
    await page.locator('body').hover();
    await page.mouse.wheel(0, SWIPE.points);
    await page.waitForTimeout(SWIPE.ms);
  }
}

export async function scrollTo({ page }: Pick<Driver, 'page'>, text: string): Promise<void> {
  const target = page.getByText(text).filter({ visible: true }).first();
  await swipeTo(target);
  await target.evaluate(element => element.scrollIntoView());
}

export async function tapInList({ control, tap }: Driver, name: Words): Promise<void> {
  await swipeTo(control(name));
  await tap(name);
}
