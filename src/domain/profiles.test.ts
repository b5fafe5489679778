import { addHonorific, parseProfileInput } from './profiles';

test('an ordinary name takes an honorific', () => {
  expect(addHonorific('さくら')).toBe('さくらさん');
});

test.each(['自分', '本人', 'Self', 'お母さん', 'はるちゃん'])('%s takes no honorific', (name) => {
  expect(addHonorific(name)).toBe(name);
});

test('a future birth year is rejected', () => {
  const input = {
    displayName: 'a',
    birthYear: '2028',
    relation: 'self',
    diagnosed: 'yes',
  } as const;
  expect(parseProfileInput(input, new Date('2027-01-10')).errors).toEqual({
    birthYear: '生まれた年は1900〜2027年の範囲で入力してください',
  });
});
