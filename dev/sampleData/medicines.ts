import { addDays, toInstant, type LocalDate } from '../../src/domain/dates';
import { answerDose, recordUnscheduledDose } from '../../src/domain/doses/doseLogs';
import { listDoses, type Dose } from '../../src/domain/doses/doses';
import { createVersion } from '../../src/domain/doses/scheduleChanges';
import type { DosePattern } from '../../src/domain/doses/schedules';
import type { DoseSchedule, Draft, Medication } from '../../src/domain/records';
import { createRandom, type Random } from './random';
import { CHILD_ID, PARENT_ID, toSampleTime, type SamplePeriod } from './samplePeriod';

const infusionNotes = [
  '終わったあとに少し寒気があった。1時間ほどでおさまった。',
  '点滴の途中で頭が重くなり、速度をゆっくりにしてもらった。',
];

interface SampleMedicine {
  medication: Medication;
  schedules: DoseSchedule[];
}

type SampleVersion = Partial<DosePattern> & { from: LocalDate };

const createTimes = (dosePerTake: number, ...times: string[]) =>
  times.map((timeOfDay) => ({ timeOfDay, dosePerTake }));

function createMedicine(
  fields: Pick<Medication, 'id' | 'name' | 'startDate'> & Partial<Medication>,
  versions: SampleVersion[],
): SampleMedicine {
  const stored = { updatedAt: toSampleTime(fields.startDate, '00:00'), deleted: false } as const;
  const medication: Medication = {
    entityType: 'medication',
    profileId: PARENT_ID,
    dosePerTake: 1,
    unit: '錠',
    route: 'oral',
    source: 'manual',
    otc: false,
    alarmOn: versions.some((version) => version.times),
    ...stored,
    ...fields,
  };
  const stopVersions: SampleVersion[] = fields.endDate ? [{ from: fields.endDate }] : [];
  const schedules = [...versions, ...stopVersions].map(({ from, ...pattern }, index) => ({
    ...createVersion(
      medication,
      { times: [], anchorDate: from, ...pattern },
      toInstant(from),
      `${fields.id}-schedule-${index}`,
    ),
    ...stored,
  }));
  return { medication, schedules };
}

function createMedicines({ today, range, getDaysSinceInfusion }: SamplePeriod) {
  const { from } = range;
  const startDate = addDays(from, -400);
  /** Returns the date `dayCount` days ago, or the first sample day if that is later. */
  const getPastDate = (dayCount: number) => [from, addDays(today, -dayCount)].sort()[1] ?? from;
  const infusionAnchor = addDays(from, -getDaysSinceInfusion(from));
  const prescriber = 'みなと総合病院';
  return [
    createMedicine(
      {
        id: 'sample-fabrazyme',
        name: 'ファブラザイム点滴静注用35mg',
        strength: '35mg',
        route: 'infusion',
        unit: '瓶',
        prescriber,
        startDate,
      },
      [{ from, times: createTimes(1, '10:00'), intervalDays: 14, anchorDate: infusionAnchor }],
    ),
    createMedicine({ id: 'sample-tegretol', name: 'テグレトール錠100mg', prescriber, startDate }, [
      { from, times: createTimes(0.5, '12:00', '20:00') },
      { from: getPastDate(20), times: createTimes(1, '12:00', '20:00') },
    ]),
    createMedicine({ id: 'sample-losartan', name: 'ロサルタン錠25mg', prescriber, startDate }, [
      { from, times: createTimes(1, '08:00') },
    ]),
    createMedicine({ id: 'sample-calonal', name: 'カロナール錠500', prescriber, startDate }, [
      { from },
    ]),
    createMedicine(
      {
        id: 'sample-mucodyne',
        name: 'ムコダイン錠250mg',
        startDate: getPastDate(66),
        endDate: getPastDate(59),
      },
      [{ from: getPastDate(66), times: createTimes(1, '08:00', '12:00', '20:00') }],
    ),
    createMedicine(
      {
        id: 'sample-biofermin',
        name: '新ビオフェルミンS錠',
        otc: true,
        dosePerTake: 3,
        startDate: getPastDate(130),
        endDate: getPastDate(109),
      },
      [{ from: getPastDate(130), times: createTimes(3, '20:00') }],
    ),
    createMedicine(
      { id: 'sample-child-tegretol', profileId: CHILD_ID, name: 'テグレトール錠100mg', startDate },
      [{ from, times: createTimes(1, '19:00') }],
    ),
    createMedicine(
      { id: 'sample-child-calonal', profileId: CHILD_ID, name: 'カロナール錠200', startDate },
      [{ from }],
    ),
  ];
}

function createAnswers(dose: Dose, period: SamplePeriod, random: Random): Draft[] {
  const takenAt = new Date(Date.parse(dose.dueAt) + random.getInteger(0, 25) * 60_000);
  if (dose.medication.route === 'infusion') {
    const note = random.isChosen(0.3) ? random.pickItem(infusionNotes) : undefined;
    return [answerDose(dose, { status: 'taken', note }, takenAt)];
  }
  const isToday = dose.date === period.today;
  if (!isToday && random.isChosen(0.04)) return [];
  const status = !isToday && random.isChosen(0.025) ? 'skipped' : 'taken';
  return [answerDose(dose, { status }, takenAt)];
}

/** Medicines, schedule versions and dose logs. */
export function createMedicineSamples(period: SamplePeriod): Draft[] {
  const random = createRandom(23);
  const medicines = createMedicines(period);
  const medications = medicines.map((medicine) => medicine.medication);
  const schedules = medicines.flatMap((medicine) => medicine.schedules);
  // Answering the newest dose first makes recent records the same for every `dayCount`.
  const answers = listDoses({ medications, schedules, logs: [] }, period.range, period.now)
    .reverse()
    .flatMap((dose) => createAnswers(dose, period, random));

  const crisisDoses = medications
    .filter(({ id }) => id === 'sample-calonal')
    .flatMap((medication) =>
      period.dates.filter(period.isCrisisDate).map((date) => {
        const takenAt = toInstant(date, '17:30');
        const createId = () => `${medication.id}-${date}`;
        return recordUnscheduledDose({ medication, takenAt }, takenAt, createId);
      }),
    );
  return [...medications, ...schedules, ...answers, ...crisisDoses];
}
