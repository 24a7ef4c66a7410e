import type { Page } from '@playwright/test';

/** The review screen ignores a second tap within 300 ms, so each press lasts longer than that. */
const PRESS_DURATION_MS = 320;

export type Step = (page: Page) => Promise<unknown>;
type Role = Parameters<Page['getByRole']>[0];

export function pressControl(role: Role, name: string): Step {
  return (page) => page.getByRole(role, { name }).first().click({ delay: PRESS_DURATION_MS });
}

export function pressButton(name: string): Step {
  return pressControl('button', name);
}

export function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).fill(text);
}

export function scrollToText(text: string): Step {
  return (page) =>
    page
      .getByText(text)
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Reveals and grades `cardCount` flashcards. */
export function answerCards(gradeLabel: string, cardCount = 1): Step {
  return async (page) => {
    for (let cardIndex = 0; cardIndex < cardCount; cardIndex += 1) {
      await runSteps(page, [pressButton('Show answer'), pressButton(gradeLabel)]);
    }
  };
}

export async function runSteps(page: Page, steps: Step[]): Promise<void> {
  for (const runStep of steps) await runStep(page);
}
