import { addDays, type LocalDate } from '../../src/domain/dates';
import type { Content, Draft, Visit } from '../../src/domain/records';
import { createRandom } from './random';
import { CHILD_ID, PARENT_ID, toSampleTime, type SamplePeriod } from './samplePeriod';

const HOSPITAL = 'みどり野総合病院';

const consultationNotes = [
  '手足の痛みは点滴の前の数日に強くなると伝えた。お薬は今のまま続ける。',
  '血圧の記録を見てもらった。朝と晩の測定を続ける。次回は採血と尿検査。',
  '採血と尿検査の結果を聞いた。前回から大きな変化はないとのこと。',
  'おなかの調子について相談した。食事の記録を次回も持っていく。',
];

const examinations = [
  { department: '循環器内科', purpose: '心エコー・心電図', notes: '結果は次の診察で聞く。' },
  { department: '耳鼻咽喉科', purpose: '聴力検査', notes: '耳鳴りのある日について伝えた。' },
];

type VisitFields = Partial<Content<Visit>>;

function createVisit(
  profileId: string,
  date: LocalDate,
  timeOfDay: string,
  fields: VisitFields,
): Draft<Visit> {
  return {
    entityType: 'visit',
    id: `${profileId}-visit-${date}-${timeOfDay.replace(':', '')}`,
    profileId,
    facility: HOSPITAL,
    department: profileId === CHILD_ID ? '小児科' : '腎臓内科',
    startAt: toSampleTime(date, timeOfDay),
    visitType: 'consultation',
    purpose: '定期診察',
    status: 'done',
    ...fields,
  };
}

/** Counts back from `lastDate`, so that recent visits are the same for every period length. */
function listPastDates(period: SamplePeriod, lastDate: LocalDate, getInterval: () => number) {
  const dates: LocalDate[] = [];
  for (let date = lastDate; date >= period.range.from; date = addDays(date, -getInterval())) {
    dates.push(date);
  }
  return dates;
}

function createParentVisits(period: SamplePeriod): Draft<Visit>[] {
  const random = createRandom(41);
  const getDate = (dayOffset: number) => addDays(period.today, dayOffset);
  const planned: VisitFields = { status: 'planned', reminderMinutesBefore: 1440 };
  return [
    ...listPastDates(period, getDate(-29), () => 7 * random.getInteger(4, 6)).map((date, index) =>
      createVisit(PARENT_ID, date, '10:00', {
        notes: consultationNotes[index % consultationNotes.length],
      }),
    ),
    ...listPastDates(period, getDate(-17), () => 119).map((date, index) =>
      createVisit(PARENT_ID, date, '14:00', {
        visitType: 'examination',
        ...examinations[index % examinations.length],
      }),
    ),
    ...listPastDates(period, getDate(-46), () => 728).map((date) =>
      createVisit(PARENT_ID, date, '15:30', {
        facility: 'あおば台眼科',
        department: '眼科',
        purpose: '目の定期検診',
        status: 'cancelled',
      }),
    ),
    createVisit(PARENT_ID, getDate(9), '10:00', planned),
    createVisit(PARENT_ID, getDate(33), '13:30', {
      ...planned,
      visitType: 'examination',
      department: '循環器内科',
      purpose: '心臓MRI',
    }),
  ];
}

const createChildVisits = (period: SamplePeriod): Draft<Visit>[] => [
  ...listPastDates(period, addDays(period.today, -51), () => 91).map((date) =>
    createVisit(CHILD_ID, date, '16:00', { notes: '体育のあとの足の痛みについて相談した。' }),
  ),
  createVisit(CHILD_ID, addDays(period.today, 40), '16:00', {
    status: 'planned',
    reminderMinutesBefore: 1440,
  }),
];

/** Visits to fictional facilities. The parent's last consultation was 29 days before `period.now`. */
export const createVisitSamples = (period: SamplePeriod): Draft[] => [
  ...createParentVisits(period),
  ...createChildVisits(period),
];
