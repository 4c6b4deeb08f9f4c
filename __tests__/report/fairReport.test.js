import { buildFair, buildSchool, getFairInstant } from '../../test/records';
import { formatPercentage, listAxisLabels, listChartDays } from '../../utils/fairReport';

const HOUR_MS = 3_600_000;
const fair = buildFair(buildSchool());

/** Returns consecutive hours from 10:00 on the fair's first day. */
function buildHours(hourCount, countsByIndex = {}) {
  return Array.from({ length: hourCount }, (_, index) => ({
    startsAt: new Date(Date.parse(fair.startsAt) + index * HOUR_MS).toISOString(),
    bookingCount: countsByIndex[index] ?? 0,
  }));
}

function getCountsByDate(days) {
  return Object.fromEntries(
    days.map(({ date, hours }) => [date, hours.map(({ bookingCount }) => bookingCount)]),
  );
}

it.each([
  [0, 0, '–'],
  [0, 10, '0%'],
  [1, 1000, '1%'],
  [2, 3, '67%'],
  [999, 1000, '99%'],
  [10, 10, '100%'],
])('formats %i of %i as %s', (count, total, expectedText) => {
  expect(formatPercentage(count, total)).toBe(expectedText);
});

describe('listChartDays', () => {
  it('keeps every hour of a fair of one day', () => {
    const days = listChartDays(fair, buildHours(6, { 1: 4 }));

    expect(getCountsByDate(days)).toEqual({ '2027-02-09': [0, 4, 0, 0, 0, 0] });
  });

  it('drops the nights and the empty days of a longer fair', () => {
    const longFair = { ...fair, endsAt: getFairInstant('16:00', '2027-02-11') };

    const days = listChartDays(longFair, buildHours(54, { 1: 4, 51: 2 }));

    expect(getCountsByDate(days)).toEqual({ '2027-02-09': [4, 0, 0], '2027-02-11': [0, 0, 2] });
  });

  it('returns no day without bookings', () => {
    expect(listChartDays(fair, buildHours(6))).toEqual([]);
  });
});

describe('listAxisLabels', () => {
  it('names the period only where it changes', () => {
    const labels = listAxisLabels(buildHours(6), fair.timezone);

    expect(labels.map(({ text }) => text)).toEqual(['10 AM', '11', '12 PM', '1', '2', '3']);
  });

  it('spans several bars with each label on a long day', () => {
    const labels = listAxisLabels(buildHours(9), fair.timezone);

    expect(labels.map(({ barCount }) => barCount)).toEqual([2, 2, 2, 2, 1]);
  });
});
