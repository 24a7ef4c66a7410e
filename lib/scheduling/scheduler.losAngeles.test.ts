/**
 * @jest-environment ./test/timeZoneEnvironment.js
 * @time-zone America/Los_Angeles
 */
import { gradeAt, NEW_CARD } from '@/test/scheduling';

import { Grade } from './card';

it.each([
  ['across UTC midnight', '2027-01-11T15:55-08:00', '2027-01-11T16:05-08:00', 2.3065],
  ['across the local 04:00', '2027-01-11T20:00-08:00', '2027-01-12T08:00-08:00', 7.3153],
])(
  'counts local study days between two grades %s',
  (_, firstTime, secondTime, expectedStability) => {
    const learningCard = gradeAt(NEW_CARD, Grade.Good, firstTime).card;

    const { card } = gradeAt(learningCard, Grade.Good, secondTime);

    expect(card.stability).toBeCloseTo(expectedStability, 4);
  },
);
