import { Grade } from '@/lib/scheduling/card';

import { summarizeSession } from './sessionSummary';

const createReview = (id, grade, durationMs = 1000) => ({ form: { id }, grade, durationMs });
const REVIEWS = [
  createReview('a', Grade.Again),
  createReview('b', Grade.Hard),
  createReview('a', Grade.Again),
  createReview('a', Grade.Good),
];

it('counts a repeated card once', () => {
  expect(summarizeSession(REVIEWS).cardCount).toBe(2);
});

it('counts every grade except Again as correct', () => {
  expect(summarizeSession(REVIEWS).accuracy).toBe(0.5);
});

it('lists a form that was missed twice once', () => {
  expect(summarizeSession(REVIEWS).missedForms).toEqual([{ id: 'a' }]);
});

it('counts at most a minute for an unattended card', () => {
  expect(summarizeSession([createReview('a', Grade.Good, 3_600_000)]).durationMs).toBe(60_000);
});
