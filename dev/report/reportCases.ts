import { addDays, getRangeEndingOn, listDates, toLocalDate } from '../../src/domain/dates';
import type { Draft } from '../../src/domain/records';
import { listSymptoms } from '../../src/domain/symptoms/symptomTypes';
import { createSampleFamily, sampleChild, sampleParent } from '../sampleData/sampleFamily';
import { toSampleTime } from '../sampleData/samplePeriod';
import type { ReportInput } from './printReport';

const repeatTo = (text: string, length: number) => text.repeat(length).slice(0, length);

const selectProfile = (records: Draft[], profileId: string) =>
  records.filter((record) => ('profileId' in record ? record.profileId : record.id) === profileId);

/** `customCount` custom symptoms with 30-character labels, and the built-in ones up to `totalCount`. */
function createManySymptoms(today: string, totalCount: number, customCount: number): Draft[] {
  const customTypes = Array.from({ length: customCount }, (_, index) => ({
    entityType: 'symptomType' as const,
    id: `custom-${index}`,
    code: `custom-${index}`,
    builtIn: false as const,
    labelJa: repeatTo(`${index + 1}番目の、朝起きたときに感じる手の指先のこわばりと冷え`, 30),
  }));
  const ids = [...customTypes, ...listSymptoms([])].slice(0, totalCount).map(({ id }) => id);
  const entries = listDates(getRangeEndingOn(addDays(today, -1), 29)).map(
    (date, dayIndex): Draft => ({
      entityType: 'symptomEntry',
      id: `many-${date}`,
      profileId: sampleParent.id,
      occurredAt: toSampleTime(date, '12:00'),
      items: ids
        .filter((_, index) => dayIndex % (index + 1) === 0)
        .map((symptomTypeId, index) => ({
          symptomTypeId,
          severity: 1 + ((dayIndex + index) % 10),
        })),
    }),
  );
  return [...customTypes, ...entries];
}

function createLongNotes(today: string): Draft[] {
  const texts = [
    repeatTo('朝から手足の先が焼けるように痛み、「冷やす」と少し楽になった。', 1000),
    repeatTo('WWWW MMMM @@@@ <b>pain</b> & 38.5℃ https://example.com/a/very/long/path ', 1000),
    repeatTo('朝：足の裏が熱い\n昼：少し楽\n\n夜：指先がしびれて眠れない\n', 1000),
  ];
  return texts.flatMap((text, index): Draft[] => {
    const base = { id: `long-${index}`, profileId: sampleParent.id };
    const at = toSampleTime(addDays(today, -1 - index), '14:00');
    return [
      {
        ...base,
        entityType: 'symptomEntry',
        occurredAt: at,
        items: [{ symptomTypeId: 'limb_pain', severity: 10 }],
        note: text,
      },
      {
        ...base,
        entityType: 'vitalReading',
        at,
        systolic: 260 - 100 * index,
        diastolic: 160 - 65 * index,
        pulse: 220,
        temperatureC: 42.5,
        weightKg: 300,
      },
      {
        ...base,
        entityType: 'visit',
        startAt: at,
        visitType: 'consultation',
        status: 'done',
        facility: repeatTo('医療法人社団', 120),
        notes: index < 2 ? text : undefined,
      },
    ];
  });
}

/** The inputs that the layout test and the screenshots print, by name. */
export function createReportCases(now: Date) {
  const today = toLocalDate(now);
  const family = createSampleFamily(now, 360);
  const parentRecords = selectProfile(family, sampleParent.id);
  const longName = {
    ...sampleParent,
    displayName: repeatTo('寿限無寿限無五劫の擦り切れ海砂利水魚の', 30),
  };
  const questions = [
    '点滴の前の数日、手足の痛みがつらい',
    '3月の旅行と点滴の日が重なるので、日程を相談したい',
  ];
  const longQuestions = questions
    .concat('薬の量')
    .map((question) => repeatTo(`${question}。`, 100));
  const createCase = (
    records: Draft[],
    dayCount: number,
    options: Partial<ReportInput['options']> = {},
  ) => ({
    records,
    options: { ...getRangeEndingOn(today, dayCount), ...options },
    now,
  });
  return {
    'no-records': createCase([sampleParent], 30),
    '1-day': createCase(parentRecords, 1, getRangeEndingOn(addDays(today, -7), 1)),
    '7-days': createCase(parentRecords, 7),
    '30-days': createCase(parentRecords, 30, { questions }),
    '180-days': createCase(parentRecords, 180, { questions }),
    'sparse-child': createCase(selectProfile(family, sampleChild.id), 90),
    'vitals-only': createCase(parentRecords, 30, { sections: ['vitals'], includesNotes: false }),
    '1-symptom': createCase([sampleParent, ...createManySymptoms(today, 1, 0)], 30),
    '20-symptoms': createCase([...parentRecords, ...createManySymptoms(today, 20, 4)], 31, {
      questions,
    }),
    'long-text': createCase(
      [...parentRecords, longName, ...createLongNotes(today), ...createManySymptoms(today, 20, 4)],
      30,
      { questions: longQuestions },
    ),
    '60-symptoms': createCase(
      [...parentRecords, longName, ...createManySymptoms(today, 60, 44)],
      30,
      { questions: longQuestions },
    ),
  };
}
