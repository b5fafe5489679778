import { toInstantInJapan } from '../../../test/support/fixtures';
import { createVisit } from '../../../test/support/visitFixtures';
import { getDefaultStart, parseVisitInput, toVisitInput, type VisitInput } from './visitInput';

const now = new Date('2027-01-10T11:20');
const pastTime = new Date('2027-01-05T10:00');
const parseChanges = (changes: Partial<VisitInput>, storedStartAt?: string) =>
  parseVisitInput({ ...toVisitInput(createVisit(), false), ...changes }, now, storedStartAt);

test('a facility of only spaces is rejected', () => {
  expect(parseChanges({ facility: '　 ' }).errors).toEqual({
    facility: '医療機関を入力してください',
  });
});

test('a purpose over the length limit is rejected', () => {
  expect(parseChanges({ purpose: 'あ'.repeat(121) }).errors).toEqual({
    purpose: '目的は120文字までです（いま121文字）',
  });
});

test('a visit cannot be planned for a past time', () => {
  expect(parseChanges({ startAt: pastTime }).errors).toEqual({
    startAt: 'これからの日時を選んでください',
  });
});

test('an overdue visit can be edited at its stored time', () => {
  const storedStartAt = pastTime.toISOString();
  expect(parseChanges({ startAt: pastTime }, storedStartAt).value?.startAt).toBe(storedStartAt);
});

test('a past visit can be entered as done', () => {
  expect(parseChanges({ status: 'done', startAt: pastTime }).value).toMatchObject({
    status: 'done',
    startAt: toInstantInJapan('2027-01-05 10:00'),
  });
});

test('a done visit cannot be in the future', () => {
  expect(parseChanges({ status: 'done' }).errors).toEqual({
    startAt: '未来の日時は記録できません',
  });
});

test('a visit planned for today defaults to the next hour once 10:00 has passed', () => {
  expect(getDefaultStart('planned', now, '2027-01-10')).toEqual(new Date('2027-01-10T12:00'));
});

test('a done visit defaults to now before 10:00', () => {
  const morning = new Date('2027-01-10T09:41');
  expect(getDefaultStart('done', morning)).toEqual(morning);
});
