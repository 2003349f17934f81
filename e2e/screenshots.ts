import { test } from '@playwright/test';
import { openScreenState, SCREEN_STATES } from './screenStates';

const VARIANTS = [
  {
    directory: 'light-390',
    colorScheme: 'light',
    width: 390,
    height: 844,
    fontScale: 1,
  },
  {
    directory: 'dark-390',
    colorScheme: 'dark',
    width: 390,
    height: 844,
    fontScale: 1,
  },
  {
    directory: 'light-320',
    colorScheme: 'light',
    width: 320,
    height: 640,
    fontScale: 1,
  },
  {
    directory: 'dark-320',
    colorScheme: 'dark',
    width: 320,
    height: 640,
    fontScale: 1,
  },
  {
    directory: 'large-text-320',
    colorScheme: 'light',
    width: 320,
    height: 640,
    fontScale: 2,
  },
] as const;

for (const { directory, colorScheme, width, height, fontScale } of VARIANTS) {
  test.describe(directory, () => {
    test.use({
      colorScheme,
      viewport: { width, height },
      deviceScaleFactor: 2,
    });

    for (const [name, state] of Object.entries(SCREEN_STATES)) {
      test(`captures ${name}`, async ({ page }) => {
        await openScreenState(page, state, fontScale);
        await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
      });
    }
  });
}
