import { createEntry } from '../../../test/support/fixtures';
import type { SymptomEntry } from '../records';
import { listSymptoms } from '../symptoms/symptomTypes';
import { listCyclePhases } from './infusionCycle';
import { getSymptomStatistics } from './symptoms';

const getStatistics = (...entries: SymptomEntry[]) =>
  getSymptomStatistics(entries, listSymptoms([]), { from: '2026-07-01', to: '2026-07-07' });

describe('limb pain 3 and 8, then 4, then a symptom-free day', () => {
  const { recordedDates, summaries } = getStatistics(
    createEntry('2026-07-01 08:00', { limb_pain: 3 }),
    createEntry('2026-07-01 20:00', { limb_pain: 8 }),
    createEntry('2026-07-02 08:00', { limb_pain: 4 }),
    createEntry('2026-07-03 08:00', {}, { symptomFree: true }),
  );

  test('has 3 recorded days', () => {
    expect(recordedDates).toHaveLength(3);
  });

  test('has daily values 8, 4 and 0', () => {
    expect(summaries[0]?.dailyValues.map(({ value }) => value)).toEqual([8, 4, 0]);
  });

  test('has 2 symptom days with mean 6 and maximum 8', () => {
    expect(summaries[0]).toMatchObject({
      symptomDayCount: 2,
      meanSeverity: 6,
      maximum: { date: '2026-07-01', value: 8 },
    });
  });
});

test('a later entry for another symptom leaves the daily value', () => {
  const { summaries } = getStatistics(
    createEntry('2026-07-01 08:00', { limb_pain: 8 }),
    createEntry('2026-07-01 20:00', { headache: 2 }),
  );
  expect(summaries[0]?.dailyValues).toEqual([{ date: '2026-07-01', value: 8 }]);
});

test('a symptom that was not rated on a recorded day is missing, not 0', () => {
  const { summaries } = getStatistics(
    createEntry('2026-07-01 08:00', { limb_pain: 8 }),
    createEntry('2026-07-02 08:00', { headache: 2 }),
  );
  expect(summaries[0]?.dailyValues).toHaveLength(1);
});

test('a text-only entry makes no recorded day', () => {
  expect(
    getStatistics(createEntry('2026-07-01 08:00', {}, { note: 'ねむい' })).recordedDates,
  ).toEqual([]);
});

test('an entry at 07:30 counts on its local date', () => {
  expect(
    getStatistics(
      createEntry('2026-07-07 07:30', { edema: 1 }),
      createEntry('2026-07-08 07:30', { edema: 1 }),
    ).recordedDates,
  ).toEqual(['2026-07-07']);
});

test('a repeated maximum has its latest date', () => {
  const { summaries } = getStatistics(
    createEntry('2026-07-05 08:00', { edema: 5 }),
    createEntry('2026-07-02 08:00', { edema: 5 }),
  );
  expect(summaries[0]?.maximum.date).toBe('2026-07-05');
});

test('symptoms with equal day counts are ordered by maximum, then by the built-in order', () => {
  const { summaries } = getStatistics(
    createEntry('2026-07-01 08:00', { headache: 2, edema: 9, diarrhea: 2 }),
  );
  expect(summaries.map(({ symptom }) => symptom.id)).toEqual(['edema', 'diarrhea', 'headache']);
});

test('a pain crisis rated 0 is not a crisis', () => {
  expect(getStatistics(createEntry('2026-07-01 08:00', { pain_crisis: 0 })).crises).toEqual([]);
});

test('recorded days are grouped by days since the last infusion', () => {
  const dates = ['06-30', '07-01', '07-05', '07-06', '07-14', '07-15', '07-16'].map(
    (date) => `2026-${date}`,
  );
  expect(
    listCyclePhases(dates, ['2026-07-01', '2026-07-16']).map((phase) =>
      phase.recordedDates.map((date) => date.slice(8)),
    ),
  ).toEqual([['01', '16'], ['05'], ['06'], ['14'], ['15']]);
});
