import { expect, test } from '@playwright/test';

/** The review screen ignores a second tap within 300 ms. */
const PRESS_OPTIONS = { delay: 320 };

async function answerCards(page, gradeLabel, cardCount) {
  for (let cardIndex = 0; cardIndex < cardCount; cardIndex += 1) {
    await page.getByRole('button', { name: 'Show answer' }).click(PRESS_OPTIONS);
    await page.getByRole('button', { name: gradeLabel }).click(PRESS_OPTIONS);
  }
}

for (const language of ['Modern', 'Ancient']) {
  test(`a new learner finishes a session in ${language} Greek`, async ({ page }) => {
    await page.goto('/');
    await page.getByRole('radio', { name: language }).click();
    await page.getByRole('button', { name: 'Start' }).click();

    await answerCards(page, 'Easy', 20);

    await expect(page.getByLabel('Cards reviewed: 20')).toBeVisible();
  });
}

test('progress survives a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Start' }).click();
  await answerCards(page, 'Good', 3);
  await page.getByRole('button', { name: 'End session' }).click(PRESS_OPTIONS);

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
  await expect(page.getByRole('textbox')).toBeFocused();

  await page.keyboard.type('έγραψαν\n');

  await expect(page.getByText('Correct', { exact: true })).toBeVisible();
});

test('a wide window shows the app in a phone frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/');

  await expect(page.frameLocator('#phone').getByRole('button', { name: 'Start' })).toBeVisible();
});
