import {
  convertToFairFields,
  fairSchema,
  getNewFairValues,
  getShiftedEndDate,
} from '../../utils/fairForm';
import { filterByText } from '../../utils/textSearch';
import { buildTimezoneOptions } from '../../utils/timezoneOptions';

const VALUES = {
  name: 'Startup Night',
  venue: 'Innovation Hub',
  timezone: 'America/Detroit',
  startDate: '2027-03-13',
  startTime: '10:00',
  endDate: '2027-03-13',
  endTime: '16:00',
  bookingEnabled: true,
};

function getInvalidFieldNames(overrides) {
  return fairSchema.validate({ ...VALUES, ...overrides }, { abortEarly: false }).then(
    () => [],
    (error) => error.inner.map(({ path }) => path),
  );
}

it('proposes a day one week ahead in the given zone', () => {
  const values = getNewFairValues('America/Los_Angeles', Date.parse('2027-02-10T02:00Z'));

  expect(values).toMatchObject({ startDate: '2027-02-16', endDate: '2027-02-16' });
});

it('uses the offset of each day when daylight saving time starts during the fair', () => {
  expect(convertToFairFields({ ...VALUES, endDate: '2027-03-14' })).toMatchObject({
    startsAt: '2027-03-13T15:00:00.000Z',
    endsAt: '2027-03-14T20:00:00.000Z',
  });
});

it.each([
  ['a one-day fair on one day', '2027-03-13', '2027-12-31'],
  ['a three-day fair three days long', '2027-03-15', '2028-01-02'],
  ['an end date from preceding the start', '2027-03-01', '2027-12-31'],
])('keeps %s when the start date moves', (_, endDate, expectedEndDate) => {
  expect(getShiftedEndDate({ ...VALUES, endDate }, '2027-12-31')).toBe(expectedEndDate);
});

describe('fairSchema', () => {
  it('accepts an earlier end time on a later day', async () => {
    expect(await getInvalidFieldNames({ endDate: '2027-03-14', endTime: '09:00' })).toEqual([]);
  });

  it.each([
    ['a name of spaces', { name: '  ' }, 'name'],
    ['an end date before the start date', { endDate: '2027-03-12' }, 'endDate'],
    ['an end time equal to the start time', { endTime: '10:00' }, 'endTime'],
    ['a time that daylight saving skips', { endDate: '2027-03-14', endTime: '02:30' }, 'endTime'],
    ['a zone that the phone does not know', { timezone: 'America/Unknown' }, 'timezone'],
  ])('rejects %s', async (_, overrides, expectedFieldName) => {
    expect(await getInvalidFieldNames(overrides)).toEqual([expectedFieldName]);
  });
});

describe('time zone options', () => {
  it.each([
    ['Eastern', 'America/New_York'],
    ['central', 'America/Chicago'],
    ['pst', 'America/Los_Angeles'],
    ['boston', 'America/New_York'],
    ['detroit', 'America/Detroit'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['Europe/Stockholm', 'Europe/Stockholm'],
    ['india standard', 'Asia/Kolkata'],
    ['utc', 'UTC'],
  ])('match "%s" with %s first', (searchText, expectedTimezone) => {
    const getText = ({ label, description }) => `${label} ${description}`;

    const [firstMatch] = filterByText(buildTimezoneOptions([]), searchText, getText);

    expect(firstMatch.value).toBe(expectedTimezone);
  });

  it('start with an alias that the phone reports', () => {
    const [firstOption] = buildTimezoneOptions(['Asia/Calcutta']);

    expect(firstOption).toMatchObject({ value: 'Asia/Calcutta', label: 'Calcutta' });
  });

  it('hold each zone once', () => {
    const timezones = buildTimezoneOptions(['Asia/Tokyo', 'Asia/Tokyo']).map(({ value }) => value);

    expect(timezones).toEqual([...new Set(timezones)]);
  });

  it('hold only zones that the schema accepts', () => {
    const isValid = ({ value }) => fairSchema.fields.timezone.isValidSync(value);

    expect(buildTimezoneOptions([]).filter((option) => !isValid(option))).toEqual([]);
  });
});
