import { countStudyDaysBetween, getStudyDayStart } from './studyDay';

describe('getStudyDayStart', () => {
  it.each([
    ['2027-01-11T03:59', '2027-01-10T04:00'],
    ['2027-01-11T04:00', '2027-01-11T04:00'],
    ['2027-01-11T23:59', '2027-01-11T04:00'],
  ])('puts %s in the study day that starts at %s', (now, expected) => {
    expect(getStudyDayStart(new Date(now))).toEqual(new Date(expected));
  });

  it('adds a day offset in local time across a daylight saving change', () => {
    expect(getStudyDayStart(new Date('2027-03-27T12:00'), 2)).toEqual(
      new Date('2027-03-29T04:00+03:00'),
    );
  });

  it.each([
    ['2027-03-28', 23, ['2027-03-27T02:00:00.000Z', '2027-03-28T01:00:00.000Z']],
    ['2027-10-31', 25, ['2027-10-30T01:00:00.000Z', '2027-10-31T02:00:00.000Z']],
  ])('rolls over exactly once on %s in Athens, which has %i hours', (day, hourCount, expected) => {
    const midnight = new Date(`${day}T00:00`).getTime();
    const minutes = Array.from(
      { length: hourCount * 60 },
      (_, index) => new Date(midnight + index * 60_000),
    );

    const dayStarts = minutes.map((time) => getStudyDayStart(time).toISOString());

    expect(dayStarts.filter((dayStart, index) => dayStart !== dayStarts[index - 1])).toEqual(
      expected,
    );
  });
});

describe('countStudyDaysBetween', () => {
  it.each([
    ['2027-01-11T23:00', '2027-01-12T03:00', 0],
    ['2027-01-12T03:00', '2027-01-12T05:00', 1],
    ['2027-01-12T12:00', '2027-01-10T12:00', -2],
  ])('counts from %s to %s as %i', (start, end, expected) => {
    expect(countStudyDaysBetween(new Date(start), new Date(end))).toBe(expected);
  });
});
