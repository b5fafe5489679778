import { parseDiaryInput, toDiaryInput, type DiaryInput } from './diary';

const now = new Date('2027-01-10T09:41+09:00');
const parseFields = (fields: Partial<DiaryInput>) =>
  parseDiaryInput({ ...toDiaryInput(undefined, now), ...fields }, now);

test('hours and minutes add up', () => {
  expect(parseFields({ hours: '６.５', minutes: '10' }).value?.minutes).toBe(400);
});

test('a duration over 24 hours is rejected', () => {
  expect(parseFields({ hours: '24', minutes: '1' }).errors).toEqual({
    minutes: '長さは合わせて24時間までです',
  });
});

test('a note without text or duration is rejected', () => {
  expect(parseFields({ text: ' ' }).errors).toEqual({ text: '内容か長さを入力してください' });
});
