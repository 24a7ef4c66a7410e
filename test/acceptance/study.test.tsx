import { screen } from '@testing-library/react-native';

import { readCard } from '@/lib/cards/cardTable';
import { Grade } from '@/lib/scheduling/card';

import { createTestServices } from '../createTestServices';
import { readNewFormIds } from '../queue';
import { loadSampleContent, REMOVED_FORM_ID } from '../sampleContent';
import { advanceTime, answerCards, launchApp, pressButton, pressControl } from '../screens';
import { createTestDevice, enableOnlyDeck, gradeForms, NOON } from '../testDevice';

describe('acceptance check 1: a fresh install', () => {
  it('installs the content and offers 20 new Modern cards with none due', async () => {
    await launchApp({ services: await createTestServices() });

    expect(screen.getByText(/^Modern Greek/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Due: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('New today: 20')).toBeOnTheScreen();
  });
});

describe('acceptance check 2: the language toggle', () => {
  it('switches the counts', async () => {
    const device = await createTestDevice();
    await gradeForms(device, ['grc-kai:base'], Grade.Easy);
    await launchApp(device);

    await pressControl('radio', 'Ancient');

    expect(screen.getByLabelText('New today: 19')).toBeOnTheScreen();
  });

  it('switches the queue', async () => {
    await launchApp(await createTestDevice());

    await pressControl('radio', 'Ancient');
    await pressButton('Start');

    expect(screen.getByText('ὁ')).toBeOnTheScreen();
  });

  it('keeps the choice after a relaunch', async () => {
    const device = await createTestDevice();
    await launchApp(device);
    await pressControl('radio', 'Ancient');

    screen.unmount();
    await launchApp(device);

    expect(screen.getByRole('radio', { name: 'Ancient' })).toBeChecked();
  });
});

describe('acceptance check 3: grading a new card Good', () => {
  async function gradeFirstCard() {
    const device = await createTestDevice();
    await launchApp(device);
    await pressButton('Start');
    await answerCards('Good');
    return device.database;
  }

  it('makes it a learning card that is due in the future', async () => {
    const database = await gradeFirstCard();

    const [card] = await database.queryRows('SELECT state, due FROM cards');
    expect(card.state).toBe('learning');
    expect(card.due).toBeGreaterThan(Date.now());
  });

  it('writes one review log', async () => {
    const database = await gradeFirstCard();

    expect(await database.queryRows('SELECT grade, mode FROM review_logs')).toEqual([
      { grade: 3, mode: 'flash' },
    ]);
  });
});

describe('acceptance check 7: the daily limit of new cards', () => {
  async function finishFiveCards() {
    const device = await createTestDevice({ newPerDay: 5 });
    await launchApp(device);
    await pressButton('Start');
    // A new card needs two Good grades to leave learning.
    await answerCards('Good', 10);
    await pressButton('Done');
    return device;
  }

  it('shows All caught up once they are finished', async () => {
    await finishFiveCards();

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
    expect(screen.getByText(/due tomorrow at 4:00 AM$/)).toBeOnTheScreen();
  });

  it('still shows All caught up at 03:59', async () => {
    const device = await finishFiveCards();

    screen.unmount();
    await launchApp(device, { now: new Date('2027-01-12T03:59') });

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  it('offers 5 new cards when 04:00 passes with Study open', async () => {
    const device = await finishFiveCards();
    screen.unmount();
    await launchApp(device, { now: new Date('2027-01-12T03:59') });

    await advanceTime(120_000);

    expect(screen.getByLabelText('New today: 5')).toBeOnTheScreen();
  });
});

describe('acceptance check 9: gender on the card front', () => {
  it.each([
    ['modern', 'adjective'],
    ['ancient', 'adjective'],
    ['ancient', 'pronoun'],
    ['ancient', 'article'],
    ['ancient', 'participle'],
    ['ancient', 'noun'],
  ])('is shown for a %s %s', async (language, deck) => {
    const device = await createTestDevice({ activeLang: language });
    await enableOnlyDeck(device, language, deck, { gender: ['f'], formScope: 'all' });
    await launchApp(device);

    await pressButton('Start');

    expect(screen.getByText(/feminine/i)).toBeOnTheScreen();
  });
});

describe('acceptance check 10: a newer content version', () => {
  it('keeps the due dates of 30 cards', async () => {
    const device = await createTestDevice();
    const newFormIds = await readNewFormIds(device, 'modern', 31);
    const formIds = newFormIds.filter((formId) => formId !== REMOVED_FORM_ID);
    const readCards = () => Promise.all(formIds.map((formId) => readCard(device.database, formId)));
    await gradeForms(device, formIds, Grade.Easy, new Date('2026-12-01T12:00'));
    const expectedCards = await readCards();

    device.services.bundledContent = loadSampleContent(2);
    await launchApp(device, { now: NOON });

    expect(await device.database.queryRows('SELECT content_version FROM content_meta')).toEqual([
      { content_version: 2 },
    ]);
    expect(screen.getByLabelText('Due: 30')).toBeOnTheScreen();
    expect(await readCards()).toEqual(expectedCards);
  });
});
