import {
  formatFairDates,
  formatFairSchedule,
  formatTimeRange,
  getFairPhase,
  isMultiDayFair,
} from '../../utils/fairTime';

const FAIR = {
  startsAt: '2027-02-09T10:00:00-05:00',
  endsAt: '2027-02-11T16:00:00-05:00',
  timezone: 'America/New_York',
  timezoneAbbreviation: 'EST',
};

it.each([
  ['11:50', '10:00 – 11:50 AM'],
  ['12:00', '10:00 AM – 12:00 PM'],
])('formats the range from 10:00 to %s as %s', (endTime, expectedText) => {
  expect(formatTimeRange(FAIR.startsAt, `2027-02-09T${endTime}:00-05:00`, FAIR.timezone)).toBe(
    expectedText,
  );
});

it('counts a fair that crosses midnight only in other zones as one day', () => {
  expect(
    isMultiDayFair({
      ...FAIR,
      startsAt: '2027-02-09T09:00:00-05:00',
      endsAt: '2027-02-09T21:00:00-05:00',
    }),
  ).toBe(false);
});

describe('a fair of several days', () => {
  it('is dated with its first and last day', () => {
    expect(formatFairDates(FAIR)).toBe('Feb 9 – Feb 11');
  });

  it('has both dates in its schedule, even on its first day', () => {
    expect(formatFairSchedule(FAIR, Date.parse(FAIR.startsAt))).toBe(
      'Feb 9, 10:00 AM – Feb 11, 4:00 PM EST',
    );
  });

  it.each([
    ['upcoming', '2027-02-09T09:59:59-05:00'],
    ['current', FAIR.startsAt],
    ['current', '2027-02-10T02:00:00-05:00'],
    ['past', FAIR.endsAt],
  ])('is %s at %s', (expectedPhase, instant) => {
    expect(getFairPhase(FAIR, Date.parse(instant))).toBe(expectedPhase);
  });
});
