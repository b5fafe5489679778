import { wrapItems, wrapText } from './wrapText';

const FIVE_CHARACTERS = 60;

test('Japanese text breaks at the width', () => {
  expect(wrapText('あいうえおかき', FIVE_CHARACTERS)).toEqual(['あいうえお', 'かき']);
});

test('a line never starts with closing punctuation', () => {
  expect(wrapText('あいうえお。か', FIVE_CHARACTERS)).toEqual(['あいうえ', 'お。か']);
});

test('consecutive blank lines become one', () => {
  expect(wrapText('あ\n\n \n\nい', FIVE_CHARACTERS)).toEqual(['あ', '', 'い']);
});

test('items move to the next line whole', () => {
  expect(wrapItems(['あい', 'うえお'], '、', FIVE_CHARACTERS)).toEqual(['あい、', 'うえお']);
});
