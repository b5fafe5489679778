import { parseNumber, parsePastTime, parseText } from './input';

const temperatureRule = { label: '体温', min: 34, max: 42.5, decimalCount: 1, unit: '℃' };
const systolicRule = { label: '上の血圧', min: 50, max: 260 };

describe('parseNumber', () => {
  test.each(['３６．５', '３６。５', '36,5', ' 36.5 ', '　36、5', '36.50'])(
    'reads %p as 36.5',
    (text) => {
      expect(parseNumber(text, temperatureRule)).toEqual({ value: 36.5 });
    },
  );

  test('reads a fraction without a leading zero', () => {
    expect(parseNumber('.5', { label: '量', min: 0.1, max: 9, decimalCount: 2 })).toEqual({
      value: 0.5,
    });
  });

  test('reads a thousands separator', () => {
    expect(parseNumber('1,200', { label: '量', min: 0, max: 9999 })).toEqual({ value: 1200 });
  });

  test('reads blank text as no value', () => {
    expect(parseNumber('　', systolicRule)).toEqual({ value: undefined });
  });

  test.each(['12o', '1e2', '0x78', '-120', '1 20'])('rejects %p as not a number', (text) => {
    expect(parseNumber(text, systolicRule).error).toBe('上の血圧は数字で入力してください');
  });

  test('rejects a fraction in an integer field', () => {
    expect(parseNumber('120.5', systolicRule).error).toBe('上の血圧は整数で入力してください');
  });

  test('names the range when the value is outside it', () => {
    expect(parseNumber('365', temperatureRule).error).toBe(
      '体温は34〜42.5℃の範囲で入力してください',
    );
  });
});

describe('parseText', () => {
  const rule = { label: '名前', maxLength: 3 };

  test('counts a supplementary character once', () => {
    expect(parseText('𠮷野家', rule)).toEqual({ value: '𠮷野家' });
  });

  test('states the limit and the length of a long text', () => {
    expect(parseText('あいうえ', rule).error).toBe('名前は3文字までです（いま4文字）');
  });

  test('removes characters that the server cannot store', () => {
    expect(parseText('あ\0い\uD800', rule)).toEqual({ value: 'あい' });
  });

  test('rejects whitespace in a required field', () => {
    expect(parseText(' 　', { ...rule, isRequired: true }).error).toBe('名前を入力してください');
  });
});

test('parsePastTime rejects a future time', () => {
  expect(parsePastTime(new Date(1001), new Date(1000)).error).toBe('未来の日時は記録できません');
});
