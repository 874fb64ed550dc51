import { LOGINS } from '@dev/samples/logins';
import type { Driver } from '../../preview/driver';
import type { Tour } from './tour';

/** Runs every timer on the way, since a jump in time would pause the session. */
function runFor({ page }: Pick<Driver, 'page'>, seconds: number): Promise<void> {
  return page.clock.runFor(seconds * 1000);
}

export const HANDS_FREE_TOURS: Record<string, Tour> = {
  async handsFree(driver) {
    const { signIn, tap, see, shoot } = driver;
    await signIn(LOGINS.beginner);
    await tap(/^Start (session|it now)/);
    await shoot('hands-free-offer');

    await tap(/^Hands-free/);
    await see('Get ready');
    await shoot('hands-free-set-up');

    await tap('Pause', 'Skip the warm-up');
    await see('Get ready');
    await runFor(driver, 24);
    await shoot('hands-free-count');

    await runFor(driver, 20);
    await shoot('hands-free-rest');

    await tap('Pause');
    await shoot('hands-free-paused');

    await tap(/^Check and rate/);
    await shoot('hands-free-rate');

    await tap('Correct the numbers');
    await shoot('hands-free-correct');

    await tap(/^Effort 7/, 'Change or skip', /^Skip this lift/, /^Skip rest/);
    await see('Get ready');
    await runFor(driver, 24);
    await shoot('hands-free-paced');
  },
};
