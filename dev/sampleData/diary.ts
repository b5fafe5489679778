import type { LocalDate } from '../../src/domain/dates';
import type { Draft, SymptomEntry } from '../../src/domain/records';
import { createRandom, type Random } from './random';
import { CHILD_ID, PARENT_ID, toSampleTime, type SamplePeriod } from './samplePeriod';

const SEED = 7;

const symptomNotes = [
  '朝から指先がじんじんする',
  '入浴のあと、足の裏が熱く痛む',
  '買い物の途中で休憩した',
  '昼食のあとにおなかが痛くなった',
];
const diaryTexts = [
  '仕事は在宅。午後は少し横になった。',
  '家族で公園へ。日かげで過ごした。',
  '会議が続いて疲れた。早めに寝る。',
];

function createParentItems(
  date: LocalDate,
  period: SamplePeriod,
  random: Random,
): SymptomEntry['items'] {
  const lateCycleWeight = period.getDaysSinceInfusion(date) >= 9 ? 2 : 0;
  const frequencies: [id: string, probability: number, maxSeverity: number][] = [
    ['limb_pain', 0.6 + lateCycleWeight * 0.15, 4 + lateCycleWeight],
    ['fatigue', 0.4 + lateCycleWeight * 0.1, 5],
    ['abdominal_pain', 0.25, 4],
    ['headache', 0.16, 4],
    ['diarrhea', 0.12, 3],
    ['tinnitus', 0.1, 3],
    ['palpitations', 0.04, 3],
  ];
  return frequencies
    .filter(([, probability]) => random.isChosen(probability))
    .map(([symptomTypeId, , max]) => ({
      symptomTypeId,
      severity: random.getInteger(max - 2, max),
    }));
}

function createParentEntries(date: LocalDate, period: SamplePeriod, random: Random): Draft[] {
  const base = {
    entityType: 'symptomEntry',
    id: `${PARENT_ID}-symptom-${date}`,
    profileId: PARENT_ID,
  } as const;
  if (period.isCrisisDate(date)) {
    const items = [
      { symptomTypeId: 'limb_pain', severity: 8 },
      { symptomTypeId: 'pain_crisis', severity: random.getInteger(7, 9) },
    ];
    const note = '夕方から両手足が焼けるように痛み、横になって冷やした。';
    return [
      {
        ...base,
        occurredAt: toSampleTime(date, '17:20'),
        items,
        mood: 1,
        durationMinutes: 30 * random.getInteger(2, 6),
        triggers: ['fatigue', random.pickItem(['cold', 'stress', 'exercise'] as const)],
        note,
      },
    ];
  }
  if (!random.isChosen(0.82)) return [];
  const items = createParentItems(date, period, random);
  const occurredAt = toSampleTime(date, '20:30', random.getInteger(0, 90));
  if (items.length === 0) return [{ ...base, occurredAt, items, symptomFree: true, mood: 4 }];
  const note = random.isChosen(0.2) ? random.pickItem(symptomNotes) : undefined;
  return [
    { ...base, occurredAt, items, mood: items.length > 2 ? 2 : random.getInteger(3, 4), note },
  ];
}

function createParentReadings(date: LocalDate, period: SamplePeriod, random: Random): Draft[] {
  const base = { entityType: 'vitalReading', profileId: PARENT_ID } as const;
  const isWeighed = random.isChosen(0.3);
  const morning: Draft = {
    ...base,
    id: `${PARENT_ID}-morning-${date}`,
    at: toSampleTime(date, '06:35', random.getInteger(0, 40)),
    systolic: random.getInteger(120, 136),
    diastolic: random.getInteger(74, 85),
    pulse: random.getInteger(58, 72),
    temperatureC: isWeighed ? random.getInteger(362, 369) / 10 : undefined,
    weightKg: isWeighed ? random.getInteger(519, 528) / 10 : undefined,
  };
  const evening: Draft = {
    ...base,
    id: `${PARENT_ID}-evening-${date}`,
    at: toSampleTime(date, '22:00', random.getInteger(0, 50)),
    systolic: random.getInteger(113, 128),
    diastolic: random.getInteger(67, 78),
    pulse: random.getInteger(60, 74),
  };
  return [
    ...(random.isChosen(0.9) || date === period.today ? [morning] : []),
    ...(random.isChosen(0.6) ? [evening] : []),
  ];
}

function createParentNotes(date: LocalDate, random: Random): Draft[] {
  if (!random.isChosen(0.4)) return [];
  const content = random.pickItem([
    { category: 'exercise', minutes: 10 * random.getInteger(2, 4), text: '近所を散歩' },
    { category: 'sleep', minutes: 30 * random.getInteger(11, 15), text: '' },
    { category: 'general', text: random.pickItem(diaryTexts) },
  ] as const);
  return [
    {
      entityType: 'diaryNote',
      id: `${PARENT_ID}-note-${date}`,
      profileId: PARENT_ID,
      at: toSampleTime(date, '21:15'),
      ...content,
    },
  ];
}

function createChildRecords(date: LocalDate, random: Random): Draft[] {
  if (!random.isChosen(0.25)) return [];
  const at = toSampleTime(date, '16:30', random.getInteger(0, 120));
  const symptomTypeId = random.pickItem([
    'limb_pain',
    'limb_pain',
    'hypohidrosis',
    'abdominal_pain',
  ]);
  return [
    {
      entityType: 'symptomEntry',
      id: `${CHILD_ID}-symptom-${date}`,
      profileId: CHILD_ID,
      occurredAt: at,
      items: [{ symptomTypeId, severity: random.getInteger(2, 6) }],
      note: symptomTypeId === 'limb_pain' ? '体育のあとに足が痛いと言っていた' : undefined,
    },
    {
      entityType: 'vitalReading',
      id: `${CHILD_ID}-vital-${date}`,
      profileId: CHILD_ID,
      at,
      temperatureC: random.getInteger(364, 375) / 10,
    },
  ];
}

/** Symptom entries, vital readings and diary notes. */
export function createDiarySamples(period: SamplePeriod): Draft[] {
  const random = createRandom(SEED);
  // Generating the newest day first makes recent records the same for every `dayCount`.
  return [...period.dates]
    .reverse()
    .flatMap((date) => [
      ...createParentEntries(date, period, random),
      ...createParentReadings(date, period, random),
      ...createParentNotes(date, random),
      ...createChildRecords(date, random),
    ]);
}
