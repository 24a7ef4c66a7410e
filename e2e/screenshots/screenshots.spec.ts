import { expect, test } from '@playwright/test';

import { runSteps } from '../steps';
import { SCREEN_STATES } from './states';

const VIEWPORTS = {
  '390x844': { width: 390, height: 844 },
  '375x667': { width: 375, height: 667 },
  ipad: { width: 820, height: 1180 },
};
/** Longer than the flip and the spinner delay. */
const SETTLE_DURATION_MS = 400;

async function captureVariants(page, stateName) {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({
        path: `output/screenshots/${viewportName}-${colorScheme}/${stateName}.png`,
      });
    }
  }
}

function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) problems.push(message.text());
  });
  return problems;
}

for (const [stateName, { url, steps = [], text, errorCount = 0 }] of Object.entries(
  SCREEN_STATES,
)) {
  test(`${stateName} renders with a clean console`, async ({ page }) => {
    const problems = collectConsoleProblems(page);
    await page.goto(url);
    await runSteps(page, steps);
    await page.getByText(text).filter({ visible: true }).first().waitFor();

    await captureVariants(page, stateName);

    expect(problems).toHaveLength(errorCount);
  });
}
