import { undoReview } from '@/lib/cards/reviews';
import { readStudyCard } from '@/lib/cards/studyCard';
import { saveSuspension } from '@/lib/cards/suspensions';
import { Grade } from '@/lib/scheduling/card';
import { readNewFormIds } from '@/test/queue';
import { createTestDevice, enableOnlyDeck, gradeForm, gradeForms, NOON } from '@/test/testDevice';

async function readNewStudyCards(device, language, newPerDay) {
  const formIds = await readNewFormIds(device, language, newPerDay);
  return Promise.all(formIds.map((formId) => readStudyCard(device.database, formId)));
}

async function readDeckCards(deck, changes, newPerDay = 200) {
  const device = await createTestDevice();
  await enableOnlyDeck(device, 'ancient', deck, changes);
  return readNewStudyCards(device, 'ancient', newPerDay);
}

describe.each(['modern', 'ancient'])('the first 20 %s cards', (language) => {
  it('come from at least 4 lemmas', async () => {
    const cards = await readNewStudyCards(await createTestDevice(), language, 20);

    expect(new Set(cards.map(({ lemma }) => lemma.id)).size).toBeGreaterThanOrEqual(4);
  });

  it('are in frequency order', async () => {
    const cards = await readNewStudyCards(await createTestDevice(), language, 20);

    const ranks = cards.map(({ lemma }) => lemma.frequencyRank);
    expect(ranks).toEqual(ranks.toSorted((first, second) => first - second));
  });

  it('are common forms', async () => {
    const cards = await readNewStudyCards(await createTestDevice(), language, 20);

    expect(cards.filter(({ form }) => form.isCommon)).toHaveLength(20);
  });
});

describe('the allowance', () => {
  it('continues with the same cards after an interrupted session', async () => {
    const device = await createTestDevice();
    const formIds = await readNewFormIds(device, 'modern', 20);

    await gradeForms(device, formIds.slice(0, 8), Grade.Good);

    expect(await readNewFormIds(device, 'modern', 20)).toEqual(formIds.slice(8));
  });

  it('is separate for each language', async () => {
    const device = await createTestDevice();

    await gradeForms(device, await readNewFormIds(device, 'modern', 5), Grade.Good);

    expect(await readNewFormIds(device, 'ancient', 5)).toHaveLength(5);
  });

  it.each([
    ['2027-01-12T03:59', 0],
    ['2027-01-12T04:00', 5],
  ])('that was used at 23:00 is, at %s, %i', async (now, expectedCount) => {
    const device = await createTestDevice();

    await gradeForms(
      device,
      await readNewFormIds(device, 'modern', 5),
      Grade.Good,
      new Date('2027-01-11T23:00'),
    );

    expect(await readNewFormIds(device, 'modern', 5, new Date(now))).toHaveLength(expectedCount);
  });

  it('returns with the card after an undo', async () => {
    const device = await createTestDevice();
    const formIds = await readNewFormIds(device, 'modern', 5);

    await undoReview(device.database, await gradeForm(device, formIds[0], Grade.Good), NOON);

    expect(await readNewFormIds(device, 'modern', 5)).toEqual(formIds);
  });
});

describe('eligibility', () => {
  it('excludes a suspended lemma', async () => {
    const device = await createTestDevice();

    await saveSuspension(device.database, { lemmaId: 'el-o', isSuspended: true }, NOON);

    const [firstCard] = await readNewStudyCards(device, 'modern', 1);
    expect(firstCard.lemma.frequencyRank).toBe(2);
  });

  it('excludes lemmas beyond maxRank', async () => {
    const cards = await readDeckCards('other', { maxRank: 100 });

    expect(cards.at(-1).lemma.frequencyRank).toBeLessThanOrEqual(100);
  });

  it.each(['middle', 'passive'])('lets the %s chip match mediopassive forms', async (voice) => {
    const cards = await readDeckCards('verb', { voice: [voice], tense: ['present'] });

    expect(new Set(cards.map(({ form }) => form.features.voice))).toEqual(
      new Set(['mediopassive']),
    );
  });

  it('excludes forms that lack a selected feature', async () => {
    expect(
      await readDeckCards('verb', { mood: ['infinitive'], person: ['first'], formScope: 'all' }),
    ).toEqual([]);
  });

  it('puts the citation form last among all forms of its lemma', async () => {
    const cards = await readDeckCards('article', { formScope: 'all' });

    expect(cards).toHaveLength(24);
    expect(cards.at(-1).form.text).toBe('ὁ');
  });
});
