import { chromium } from 'playwright-core';
import { BELL_PATHS } from '../../packages/ui/src/graphics/bellPaths';
import { findChromium } from '../preview/server';

// Draws the app's icons: the bell, with the three steps of a ladder cut out of it.

const SIDE = 1024;
const TEAL = '#0B6670';
const CHALK = '#F3F6F6';
const YELLOW = '#EFC53F';

type Mark = { share: number; iron: string; bands?: string; ground?: string };

const MARKS: Record<string, Mark> = {
  icon: { share: 0.68, iron: CHALK, bands: YELLOW, ground: TEAL },
  // Android crops an adaptive icon to the middle two thirds, in a shape of its own choosing.
  'adaptive-icon': { share: 0.46, iron: CHALK, bands: YELLOW },
  'notification-icon': { share: 0.92, iron: '#FFFFFF' },
  splash: { share: 0.8, iron: CHALK, bands: YELLOW },
};

function svgOf({ share, iron, bands = 'none', ground = 'transparent' }: Mark): string {
  const span = 80 / share;
  const steps = [0, 1, 2].map(
    step =>
      `<path d="M${19 + step * 6} ${67 - step * 11}h14" stroke="black" stroke-width="6" stroke-linecap="round"/>`,
  );
  return `<svg viewBox="${32 - span / 2} ${40.5 - span / 2} ${span} ${span}" style="position: fixed; inset: 0; background: ${ground}">
    <mask id="steps"><rect width="64" height="80" fill="white"/>${steps.join('')}</mask>
    <path d="${BELL_PATHS.handle}" stroke="${iron}" stroke-width="7" fill="none"/>
    <path d="${BELL_PATHS.bands}" stroke="${bands}" stroke-width="7.4"/>
    <path d="${BELL_PATHS.body}" fill="${iron}" mask="url(#steps)"/>
  </svg>`;
}

const browser = await chromium.launch({ executablePath: await findChromium() });
const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
for (const [name, mark] of Object.entries(MARKS)) {
  await page.setContent(svgOf(mark));
  await page.screenshot({ path: `apps/mobile/icons/${name}.png`, omitBackground: !mark.ground });
}
await browser.close();
