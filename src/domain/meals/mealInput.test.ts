import { parseMealInput, toMealInput, type MealInput } from './mealInput';

const now = new Date('2027-01-10T09:41:00+09:00');
const blankInput = toMealInput(undefined, { at: now, slot: 'breakfast' });
const parseInput = (fields: Partial<MealInput>) =>
  parseMealInput({ ...blankInput, ...fields }, now);

test('a meal without a photo, items or note is rejected', () => {
  expect(parseInput({ note: '　' }).errors).toEqual({
    items: '写真、食べたもの、メモのどれかを入れてください',
  });
});

test('a new photo alone is a valid meal', () => {
  const bytes = Uint8Array.of(1, 2);
  expect(parseInput({ photo: { bytes, previewUri: '' } }).value).toMatchObject({
    items: [],
    photoBytes: bytes,
    photoRemoteKey: undefined,
  });
});

test('an unchanged photo keeps its key', () => {
  expect(parseInput({ photo: 'key-1' }).value).toMatchObject({
    photoBytes: undefined,
    photoRemoteKey: 'key-1',
  });
});

test('a note alone is a valid meal', () => {
  expect(parseInput({ note: '食欲なし' }).value?.note).toBe('食欲なし');
});

test('a future time is rejected', () => {
  const at = new Date(now.getTime() + 60_000);
  expect(parseInput({ at, note: 'パン' }).errors).toEqual({ at: '未来の日時は記録できません' });
});

test('more items than the server accepts are rejected', () => {
  const items = Array.from({ length: 101 }, () => ({ label: 'あめ', multiplier: 1 }));
  expect(parseInput({ items }).errors?.items).toContain('100品まで');
});
