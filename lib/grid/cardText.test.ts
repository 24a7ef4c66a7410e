import { createNewCard } from '@/lib/scheduling/card';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

import { describeCardHistory, describeCardState } from './cardText';

const NOW = new Date('2027-01-11T12:00');
const NEW_CARD = createNewCard('grc-logos:gen.sg');
const REVIEW_CARD = {
  ...NEW_CARD,
  state: 'review',
  due: new Date('2027-01-17T04:00').getTime(),
  lastReview: new Date('2027-01-01T12:00').getTime(),
  stability: 10,
  reps: 4,
  lapses: 1,
};

describe('describeCardState', () => {
  it.each([
    ['New', NEW_CARD, false],
    ['Review · due in 6 days', REVIEW_CARD, false],
    ['Review · suspended', REVIEW_CARD, true],
  ])('returns "%s"', (expectedText, card, isSuspended) => {
    expect(describeCardState(card, isSuspended, NOW)).toBe(expectedText);
  });
});

describe('describeCardHistory', () => {
  it.each([
    ['Not studied yet', NEW_CARD],
    ['4 reviews · 1 lapse · 90% likely to recall', REVIEW_CARD],
  ])('returns "%s"', (expectedText, card) => {
    expect(describeCardHistory(card, NOW, DEFAULT_SETTINGS.weights)).toBe(expectedText);
  });
});
