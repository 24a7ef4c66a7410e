import { allocateNewCards } from './newCardQuotas';

function allocateCounts(availableCounts, allowance, firstStartedTodayCount = 0) {
  const supplies = availableCounts.map((availableCount, lemmaKey) => ({
    lemmaKey,
    availableCount,
    startedTodayCount: 0,
  }));
  supplies[0].startedTodayCount = firstStartedTodayCount;
  return allocateNewCards(supplies, allowance).map((quota) => quota.cardCount);
}

it('takes at most 6 cards from a lemma', () => {
  expect(allocateCounts([20, 1, 20, 20], 15)).toEqual([6, 1, 6, 2]);
});

it("counts the cards started today toward a lemma's limit", () => {
  expect(allocateCounts([20, 20], 8, 4)).toEqual([2, 6]);
});

it('exceeds the limit in frequency order when the allowance cannot be filled otherwise', () => {
  expect(allocateCounts([10, 20], 20)).toEqual([10, 10]);
});

it('takes no more than is available', () => {
  expect(allocateCounts([2, 3], 20)).toEqual([2, 3]);
});
