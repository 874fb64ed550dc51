import type { Driver } from './driver';

/** Logs every remaining set at effort 7, and finishes the session. */
export async function trainAsPlanned({ page, tap }: Driver): Promise<void> {
  const next = page.getByRole('button', {
    name: /^(Log this set|Skip rest|Skip the lesson|Finish session)$/,
  });
  let label;
  while (label !== 'Finish session') {
    label = await next.innerText();
    await next.click();
    if (label === 'Log this set') await tap(/^Effort 7/);
  }
}
