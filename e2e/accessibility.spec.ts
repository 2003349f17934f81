import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { openScreenState, SCREEN_STATES } from './screenStates';

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(`${name} has no serious or critical axe violation in either theme`, async ({
    page,
  }) => {
    await openScreenState(page, state);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(
          ({ id, nodes }) =>
            `${colorScheme} ${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
        );
      expect(findings).toEqual([]);
    }
  });
}
