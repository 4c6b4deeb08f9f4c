import { buildFair, buildSchool, buildSlot, getFairInstant, NOW } from '../../test/records';
import { buildSlotSchema, convertToSlotSeries, getInitialSlotValues } from '../../utils/slotForm';

const RECRUITER_ID = 'recruiter-1';
const fair = buildFair(buildSchool());
const VALID_VALUES = {
  recruiterId: RECRUITER_ID,
  startDate: '2027-02-09',
  startTime: '13:00',
  minutes: '15',
  slotCount: '4',
  gapMinutes: '',
  capacity: 1,
};

function buildTeamSlots(times, recruiterId = RECRUITER_ID) {
  return times.map((time) => buildSlot(fair, { recruiterId }, { startsAt: getFairInstant(time) }));
}

function getErrors(changes, teamSlots = []) {
  const schema = buildSlotSchema({ fair, teamSlots, now: NOW });
  try {
    schema.validateSync({ ...VALID_VALUES, ...changes }, { abortEarly: false });
    return {};
  } catch ({ inner }) {
    return Object.fromEntries(inner.map(({ path, message }) => [path, message]));
  }
}

describe('getInitialSlotValues', () => {
  it.each([
    ['when the fair opens', '07:00', [], { startTime: '10:00', slotCount: '8' }],
    ['late enough to be booked', '10:40', [], { startTime: '11:15', slotCount: '8' }],
    ['after existing slots', '07:00', ['10:15', '10:00'], { startTime: '10:30', slotCount: '8' }],
    ['in a short free period', '07:00', ['10:30'], { startTime: '10:00', slotCount: '2' }],
    ['shortly before the end', '15:00', [], { startTime: '15:30', slotCount: '2' }],
  ])('suggests a series that starts %s', (_, time, slotTimes, expectedValues) => {
    const now = Date.parse(getFairInstant(time));
    const context = { fair, teamSlots: buildTeamSlots(slotTimes), now };

    expect(getInitialSlotValues(RECRUITER_ID, context)).toMatchObject(expectedValues);
  });

  it('stays on the day of a fair that is about to end before midnight', () => {
    const lateFair = { ...fair, endsAt: getFairInstant('23:55') };
    const context = { fair: lateFair, teamSlots: [], now: Date.parse(getFairInstant('23:50')) };

    expect(getInitialSlotValues(RECRUITER_ID, context).startDate).toBe('2027-02-09');
  });
});

it('converts form values to a request body, with an empty gap as 0', () => {
  expect(convertToSlotSeries(VALID_VALUES, fair.timezone)).toEqual({
    recruiterId: RECRUITER_ID,
    startsAt: '2027-02-09T18:00:00.000Z',
    minutes: 15,
    slotCount: 4,
    gapMinutes: 0,
    capacity: 1,
  });
});

describe('buildSlotSchema', () => {
  it.each([{ minutes: '5' }, { minutes: '30' }, { startTime: '15:00' }, { startTime: '10:51' }])(
    'accepts the boundary value %j',
    (changes) => {
      expect(getErrors(changes)).toEqual({});
    },
  );

  it.each([
    ['minutes', '4', 'Enter a whole number from 5 to 30.'],
    ['minutes', '31', 'Enter a whole number from 5 to 30.'],
    ['minutes', '7.5', 'Enter a whole number from 5 to 30.'],
    ['minutes', '', 'Enter a whole number from 5 to 30.'],
    ['slotCount', '0', 'Enter a whole number from 1 to 100.'],
    ['slotCount', '99999999999', 'Enter a whole number from 1 to 100.'],
    ['slotCount', 'ten', 'Enter a whole number from 1 to 100.'],
    ['gapMinutes', '-5', 'Enter a whole number from 0 to 1440.'],
    ['startDate', '2027-02-10', 'Choose a day from Feb 9 to Feb 9.'],
    ['startTime', '09:59', 'The fair starts at 10:00 AM.'],
    ['startTime', '15:46', 'The fair ends at 4:00 PM.'],
    ['startTime', '10:50', expect.stringMatching(/^Start more than 15 minutes from now/)],
    ['slotCount', '13', 'Only 12 slots fit. The fair ends at 4:00 PM.'],
  ])('rejects %s of "%s" at that field', (name, value, expectedMessage) => {
    expect(getErrors({ [name]: value })).toEqual({ [name]: expectedMessage });
  });

  it('attributes an overlap of the first slot to the start', () => {
    expect(getErrors({}, buildTeamSlots(['12:50']))).toEqual({
      startTime: 'The 1:00 PM slot would overlap one that this recruiter already has.',
    });
  });

  it('attributes a later overlap to the count', () => {
    expect(getErrors({}, buildTeamSlots(['13:30']))).toEqual({
      slotCount: expect.stringMatching(/^Only 2 slots fit\. The 1:30 PM slot would overlap/),
    });
  });

  it('accepts existing slots that lie in the gaps', () => {
    expect(getErrors({ gapMinutes: '15' }, buildTeamSlots(['13:15', '13:45']))).toEqual({});
  });

  it('ignores the slots of other recruiters', () => {
    expect(getErrors({}, buildTeamSlots(['13:00'], 'recruiter-2'))).toEqual({});
  });
});
