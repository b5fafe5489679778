import { toInstantInJapan } from '../../../test/support/fixtures';
import { createAlarmMedicine } from '../../../test/support/reminderFixtures';
import { createVisit } from '../../../test/support/visitFixtures';
import type { DoseLog } from '../records';
import {
  completeVisit,
  createCompletionInput,
  parseCompletionInput,
  recordInfusions,
  type Completion,
} from './visitCompletion';

const now = new Date('2027-01-19T12:00');
const visit = createVisit({ purpose: '定期診察', notes: '血圧手帳を持っていく' });
const createId = () => 'new-id';
const completion: Completion = {
  startAt: visit.startAt,
  notes: 'お薬は今のまま',
  nextStartAt: undefined,
  excludedMedicationIds: [],
};

test('completing stores the notes and creates no visit without a next date', () => {
  expect(completeVisit(visit, completion, createId)).toEqual({
    done: { ...visit, status: 'done', notes: 'お薬は今のまま' },
  });
});

test('a next date creates a linked planned visit with the same settings and no notes', () => {
  const nextStartAt = toInstantInJapan('2027-02-16 10:00');
  expect(completeVisit(visit, { ...completion, nextStartAt }, createId)).toEqual({
    done: expect.objectContaining({ nextVisitId: 'new-id' }),
    next: { ...visit, id: 'new-id', startAt: nextStartAt, notes: undefined },
  });
});

test('a visit that is completed before its planned time happened now', () => {
  const earlier = new Date('2027-01-17T15:00');
  expect(createCompletionInput(visit, earlier).startAt).toEqual(earlier);
});

test.each([
  ['consultation', '2027-02-16T10:00'],
  ['infusion', '2027-02-02T10:00'],
] as const)('the next %s is proposed for %s', (visitType, expected) => {
  expect(createCompletionInput({ ...visit, visitType }, now).nextStartAt).toEqual(
    new Date(expected),
  );
});

test('the proposed next date is in the future when a visit is completed late', () => {
  expect(createCompletionInput(visit, new Date('2027-02-20T09:00')).nextStartAt).toEqual(
    new Date('2027-03-16T10:00'),
  );
});

test('a next date before the visit is rejected', () => {
  const nextStartAt = new Date('2027-01-18T10:00');
  const input = { ...createCompletionInput(visit, now), hasNextVisit: true, nextStartAt };
  expect(parseCompletionInput(input, now).errors).toEqual({
    nextStartAt: '今回の受診より後の日時を選んでください',
  });
});

describe('recording the infusion', () => {
  const [medication, schedule] = createAlarmMedicine({
    route: 'infusion',
    intervalDays: 14,
    anchorDate: '2027-01-21',
  });
  const treatment = { medications: [medication], schedules: [schedule], logs: [] };

  test("it answers the nearest scheduled infusion at the visit's time", () => {
    expect(recordInfusions(treatment, completion, now, createId)).toMatchObject([
      { id: 'medicine:2027-01-21:12:00', status: 'taken', takenAt: visit.startAt },
    ]);
  });

  test('an unticked infusion is not recorded', () => {
    const unticked = { ...completion, excludedMedicationIds: [medication.id] };
    expect(recordInfusions(treatment, unticked, now, createId)).toEqual([]);
  });

  test('an infusion that is already recorded on that day is not recorded twice', () => {
    const logs = recordInfusions(treatment, completion, now, createId) as DoseLog[];
    expect(recordInfusions({ ...treatment, logs }, completion, now, createId)).toEqual([]);
  });

  test('an oral medicine is not recorded', () => {
    const medications = [{ ...medication, route: 'oral' as const }];
    expect(recordInfusions({ ...treatment, medications }, completion, now, createId)).toEqual([]);
  });
});
