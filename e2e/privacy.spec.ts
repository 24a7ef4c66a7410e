import { expect, test } from '@playwright/test';

import { answerCards, fillField, pressButton, pressControl, runSteps } from './steps';

test('the app requests nothing outside its own origin', async ({ page, context, baseURL }) => {
  const requestedOrigins = new Set();
  context.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => requestedOrigins.add(new URL(socket.url()).origin));

  await page.goto('/');
  await runSteps(page, [
    pressButton('Start'),
    answerCards('Good'),
    pressButton('End session'),
    pressButton('Progress'),
    pressButton('Back'),
    pressControl('tab', 'Decks'),
    pressControl('tab', 'Settings'),
    pressButton('Sync now'),
    pressButton('About and sources'),
    pressButton('Back'),
    pressControl('tab', 'Lexicon'),
    fillField('Search the lexicon', 'γραφω'),
    pressButton('γράφω'),
    pressButton('Play'),
    pressButton('Grid'),
    pressButton('Back'),
  ]);

  expect([...requestedOrigins]).toEqual([baseURL]);
});
