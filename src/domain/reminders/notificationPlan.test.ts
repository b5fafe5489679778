import { sampleChild } from '../../../dev/sampleData/sampleFamily';
import { toInstantInJapan } from '../../../test/support/fixtures';
import { createAlarmMedicine, createReminderRuntime } from '../../../test/support/reminderFixtures';
import { createVisit } from '../../../test/support/visitFixtures';
import { readAgendas } from '../../services/queries/agendas';
import { readDosesById } from '../../services/queries/dosesById';
import { answerDose, moveDose } from '../doses/doseLogs';
import type { Dose } from '../doses/doses';
import type { Draft } from '../records';
import { planNotifications } from './notificationPlan';

const now = new Date('2027-01-10T09:41');

async function planFor(records: Draft[]) {
  const { recordStore } = await createReminderRuntime(records);
  return planNotifications(await readAgendas(recordStore, now), now);
}

const listFireTimes = async (records: Draft[]) =>
  (await planFor(records)).map(({ fireAt }) => fireAt);

describe('dose alarms', () => {
  const infusion = createAlarmMedicine({
    route: 'infusion',
    intervalDays: 14,
    anchorDate: '2027-01-16',
  });

  async function createFirstInfusionLogs(createLog: (dose: Dose) => Draft) {
    const { recordStore } = await createReminderRuntime(infusion);
    const doseIds = ['medicine:2027-01-16:12:00'];
    return (await readDosesById(recordStore, infusion[0].profileId, doseIds, now)).map(createLog);
  }

  test('an alarm names the profile and not the medicine', async () => {
    expect((await planFor(createAlarmMedicine()))[0]).toMatchObject({
      title: 'さくらさんのお薬の時間です',
      body: '12:00のお薬が1件あります',
    });
  });

  test('a medicine whose alarm is off has none', async () => {
    expect(await planFor(createAlarmMedicine({ alarmOn: false }))).toEqual([]);
  });

  test('a time that has passed today first fires tomorrow', async () => {
    const [first] = await listFireTimes(createAlarmMedicine({ timesOfDay: ['08:00'] }));
    expect(first).toBe(toInstantInJapan('2027-01-11 08:00'));
  });

  test('doses of one profile at one time share a notification', async () => {
    const records = ['a', 'b'].flatMap((id) => createAlarmMedicine({ id }));
    expect((await planFor(records))[0]?.target).toMatchObject({
      doseIds: ['a:2027-01-10:12:00', 'b:2027-01-10:12:00'],
    });
  });

  test('doses of two profiles at one time have a notification each', async () => {
    const childMedicine = createAlarmMedicine({ id: 'child', profileId: sampleChild.id });
    const plan = await planFor([...createAlarmMedicine(), ...childMedicine]);
    expect(plan.slice(0, 2).map(({ title }) => title)).toEqual([
      'さくらさんのお薬の時間です',
      'はるとさんのお薬の時間です',
    ]);
  });

  test('every fortnightly infusion has an alarm, and nothing fires earlier', async () => {
    expect((await listFireTimes(infusion)).slice(0, 3)).toEqual(
      ['2027-01-16 12:00', '2027-01-30 12:00', '2027-02-13 12:00'].map(toInstantInJapan),
    );
  });

  test.each([
    [90, '2027-04-09 12:00'],
    [365, '2028-01-09 12:00'],
  ])('a dose every %i days that was due yesterday fires on %s', async (intervalDays, time) => {
    const [first] = await listFireTimes(
      createAlarmMedicine({ intervalDays, anchorDate: '2027-01-09' }),
    );
    expect(first).toBe(toInstantInJapan(time));
  });

  test('an infusion that was given early has no alarm', async () => {
    const logs = await createFirstInfusionLogs((dose) =>
      answerDose(dose, { status: 'taken' }, now),
    );
    expect((await listFireTimes([...infusion, ...logs]))[0]).toBe(
      toInstantInJapan('2027-01-30 12:00'),
    );
  });

  test('a moved dose fires at its new time only', async () => {
    const logs = await createFirstInfusionLogs((dose) =>
      moveDose(dose, new Date('2027-01-18T15:00')),
    );
    expect((await listFireTimes([...infusion, ...logs])).slice(0, 2)).toEqual(
      ['2027-01-18 15:00', '2027-01-30 12:00'].map(toInstantInJapan),
    );
  });
});

describe('visit reminders', () => {
  test.each([
    [0, '2027-01-19 10:00', '今日 10:00'],
    [60, '2027-01-19 09:00', '今日 10:00'],
    [1440, '2027-01-18 10:00', '明日 10:00'],
    [2880, '2027-01-17 10:00', '1月19日(火) 10:00'],
  ] as const)('%i minutes before fires at %s', async (reminderMinutesBefore, time, text) => {
    expect(await planFor([createVisit({ reminderMinutesBefore })])).toMatchObject([
      { fireAt: toInstantInJapan(time), body: `${text}に通院の予定があります` },
    ]);
  });

  test('a reminder whose time has passed does not fire', async () => {
    expect(await planFor([createVisit({ startAt: toInstantInJapan('2027-01-11 09:00') })])).toEqual(
      [],
    );
  });

  test('a visit without an offset has no reminder', async () => {
    expect(await planFor([createVisit({ reminderMinutesBefore: undefined })])).toEqual([]);
  });

  test.each(['done', 'cancelled'] as const)('a %s visit has no reminder', async (status) => {
    expect(await planFor([createVisit({ status })])).toEqual([]);
  });
});

describe('the cap', () => {
  const createVisits = (count: number) =>
    Array.from({ length: count }, (_, index) => createVisit({ id: `visit-${index}` }));

  test('with more than 60 due, the 60th asks the user to open the app', async () => {
    const plan = await planFor(createAlarmMedicine());
    expect(plan.slice(58)).toMatchObject([
      { fireAt: toInstantInJapan('2027-03-09 12:00'), title: 'さくらさんのお薬の時間です' },
      { fireAt: toInstantInJapan('2027-03-10 12:00'), title: 'アプリを開いてください' },
    ]);
  });

  test('exactly 60 are all kept', async () => {
    const plan = await planFor(createVisits(60));
    expect(plan.filter(({ target }) => target.kind === 'visit')).toHaveLength(60);
  });

  test('visit reminders count toward the 60', async () => {
    const plan = await planFor([...createAlarmMedicine(), createVisit()]);
    expect([plan.length, plan[8]?.id]).toEqual([60, 'visit/visit-1']);
  });
});
