import fc from 'fast-check';
import {
  createTimes,
  createTreatmentFixture,
  formatDue,
  toDate,
} from '../../../test/support/doseFixtures';
import { restoreTimeZone, setTimeZone } from '../../../test/support/timeZone';
import { groupBy, sortBy } from '../collections';
import { padTwoDigits } from '../dates';
import { isAnswered } from './doses';

afterAll(restoreTimeZone);

const SEED = 20270110;
const DAY_COUNT = 12;
/** March 2026 holds the start of daylight saving in New York. */
const LAST_DAY = `3/${DAY_COUNT + 2}`;

const timeZones = fc.constantFrom(
  'Asia/Tokyo',
  'America/New_York',
  'Pacific/Honolulu',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
);
const timesOfDay = fc
  .tuple(fc.integer({ min: 0, max: 23 }), fc.constantFrom('00', '30'))
  .map(([hour, minute]) => `${padTwoDigits(hour)}:${minute}`)
  // This hour does not exist on 3/8 in New York.
  .filter((timeOfDay) => !timeOfDay.startsWith('02'));

/** A daily regimen with a fixed number of doses, whose times are edited while doses are taken. */
const histories = fc.integer({ min: 1, max: 3 }).chain((timeCount) => {
  const times = fc
    .uniqueArray(timesOfDay, { minLength: timeCount, maxLength: timeCount })
    .map((values) => values.sort());
  const step = fc.record({
    time: fc
      .tuple(fc.integer({ min: 1, max: DAY_COUNT }), timesOfDay)
      .map(([day, timeOfDay]) => `3/${padTwoDigits(day)} ${timeOfDay}`),
    newTimes: fc.option(times, { freq: 2 }),
    dosePerTake: fc.integer({ min: 1, max: 3 }),
  });
  const steps = fc.uniqueArray(step, { selector: ({ time }) => time, maxLength: 30, size: 'max' });
  return fc.record({ initialTimes: times, steps });
});

type History = typeof histories extends fc.Arbitrary<infer Value> ? Value : never;

/** A step with `newTimes` edits the schedule, and a step without them takes a dose. */
function replayHistory({ initialTimes, steps }: History) {
  const fixture = createTreatmentFixture();
  const medication = fixture.addMedicine('2/27 12:00', { times: createTimes(...initialTimes) });
  for (const { time, newTimes, dosePerTake } of sortBy(steps, (step) => step.time)) {
    const times = newTimes?.map((timeOfDay) => ({ timeOfDay, dosePerTake }));
    if (times) fixture.changePattern(time, medication, { times });
    else fixture.recordDose(time, medication);
  }
  return fixture;
}

function assertProperty(check: (history: History, homeZone: string, awayZone: string) => void) {
  fc.assert(fc.property(histories, timeZones, timeZones, check), { seed: SEED, numRuns: 150 });
}

test('every other day at 08:00 from 3/7 in New York is 3/9 at 08:00, across daylight saving', () => {
  setTimeZone('America/New_York');
  const fixture = createTreatmentFixture();
  fixture.addMedicine('3/7 07:00', { intervalDays: 2, firstDate: toDate('3/7') });
  expect(fixture.listDoses('3/7 07:00', '3/7', '3/10').map((dose) => dose.dueAt)).toEqual([
    '2026-03-07T13:00:00.000Z',
    '2026-03-09T12:00:00.000Z',
  ]);
});

test('a time that daylight saving skips still gives one dose', () => {
  setTimeZone('America/New_York');
  const fixture = createTreatmentFixture();
  fixture.addMedicine('3/7 07:00', { times: createTimes('02:30') });
  expect(fixture.listDoses('3/7 07:00', '3/8').map(formatDue)).toEqual(['3/8 3:30']);
});

test('no edit doubles or loses a dose on any day, seen from any time zone', () => {
  assertProperty((history, homeZone, awayZone) => {
    setTimeZone(homeZone);
    const fixture = replayHistory(history);
    setTimeZone(awayZone);
    const dosesByDate = groupBy(fixture.listDoses(LAST_DAY, '2/28', LAST_DAY), (dose) => dose.date);
    const doseCounts = [...dosesByDate.values()].map((doses) => doses.length);
    expect(doseCounts).toEqual(Array(DAY_COUNT + 3).fill(history.initialTimes.length));
  });
});

test('dose ids and amounts are the same in every time zone', () => {
  assertProperty((history, homeZone, awayZone) => {
    setTimeZone(homeZone);
    const fixture = replayHistory(history);
    const listKeys = () =>
      fixture
        .listDoses(LAST_DAY, '2/25', LAST_DAY)
        .map(({ id, dosePerTake }) => `${id} ${dosePerTake}`)
        .sort();
    const expectedKeys = listKeys();
    setTimeZone(awayZone);
    expect(listKeys()).toEqual(expectedKeys);
  });
});

test('every answer is listed exactly once', () => {
  assertProperty((history, homeZone, awayZone) => {
    setTimeZone(homeZone);
    const fixture = replayHistory(history);
    setTimeZone(awayZone);
    const answered = fixture.listDoses(LAST_DAY, '2/25', LAST_DAY).filter(isAnswered);
    const logs = fixture.getTreatment().logs.filter((log) => log.scheduledAt);
    expect(answered.map(({ id }) => id).sort()).toEqual(logs.map(({ id }) => id).sort());
  });
});

test('a later edit never changes an earlier day', () => {
  assertProperty((history, homeZone) => {
    setTimeZone(homeZone);
    const earlySteps = history.steps.filter(({ time }) => time < '3/08');
    const [expectedDoses, doses] = [earlySteps, history.steps].map((steps) =>
      replayHistory({ ...history, steps }).listDoses(LAST_DAY, '2/25', '3/6'),
    );
    expect(doses).toEqual(expectedDoses);
  });
});
