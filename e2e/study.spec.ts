import { expect, test } from '@playwright/test';

import { answerCards, pressButton, pressControl, runSteps } from './steps';

for (const language of ['Modern', 'Ancient']) {
  test(`a new learner finishes a session in ${language} Greek`, async ({ page }) => {
    await page.goto('/');

    await runSteps(page, [
      pressControl('radio', language),
      pressButton('Start'),
      answerCards('Easy', 20),
    ]);

    await expect(page.getByLabel('Cards reviewed: 20')).toBeVisible();
  });
}

test('progress survives a reload', async ({ page }) => {
  await page.goto('/');
  await runSteps(page, [pressButton('Start'), answerCards('Good', 3), pressButton('End session')]);

  await page.reload();

  await expect(page.getByLabel('New today: 17')).toBeVisible();
});

test('a tap on the card reveals the answer', async ({ page }) => {
  await page.goto('/review?due=el-grafo:aor.ind.act.3.pl');

  await page.getByText('Tap to reveal').click();

  await expect(page.getByText('έγραψαν')).toBeVisible();
});

test('a hardware keyboard types an answer and checks it with Return', async ({ page }) => {
  await page.goto('/review?mode=type&due=el-grafo:aor.ind.act.3.pl');
  await page.getByLabel('Your answer').waitFor();

  await page.keyboard.type('έγραψαν\n');

  await expect(page.getByText('Correct', { exact: true })).toBeVisible();
});

test('the Lexicon renders no further rows while an entry covers it', async ({ page }) => {
  await page.goto('/lexicon');

  await runSteps(page, [pressButton('είμαι'), pressButton('Grid'), pressButton('Back')]);

  expect(await page.getByText(/^#[\d,]+$/).count()).toBeLessThan(100);
});

test('a wide window shows the app in a phone frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/');

  await expect(page.frameLocator('#phone').getByRole('button', { name: 'Start' })).toBeVisible();
});
