import {
  formatFairSchedule,
  formatTime,
  formatTimeParts,
  formatTimestamp,
} from '../../utils/fairTime';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

const TIMEZONE = 'Europe/Stockholm';
const NOW = Date.parse('2027-02-09T12:00:00+01:00');

describe('on a 24-hour clock', () => {
  it.each(['00:05', '09:00', '16:30'])('%s keeps its two-digit hour', (time) => {
    expect(formatTime(`2027-02-09T${time}:00+01:00`, TIMEZONE)).toBe(time);
  });

  it('a time has no period', () => {
    expect(formatTimeParts(NOW, TIMEZONE)).toEqual({ clock: '12:00', period: '' });
  });

  it('a timestamp of another day has its date', () => {
    expect(formatTimestamp('2027-02-08T23:59:00+01:00', TIMEZONE, NOW)).toBe('Feb 8, 23:59');
  });

  it.each([
    ['2027-02-09T16:00:00+01:00', 'Today · 09:00 – 16:00 CET'],
    ['2027-02-10T16:00:00+01:00', 'Feb 9, 09:00 – Feb 10, 16:00 CET'],
  ])('a fair that ends at %s has the schedule %s', (endsAt, expectedText) => {
    const fair = {
      startsAt: '2027-02-09T09:00:00+01:00',
      endsAt,
      timezone: TIMEZONE,
      timezoneAbbreviation: 'CET',
    };

    expect(formatFairSchedule(fair, NOW)).toBe(expectedText);
  });
});
