import { createEntry } from '../../../test/support/fixtures';
import {
  parseSymptomEntryInput,
  toSymptomEntryInput,
  type SymptomEntryInput,
} from './symptomEntry';
import { listSymptoms, orderByRecentUse, parseSymptomLabel } from './symptomTypes';

const now = new Date('2027-01-10T09:41+09:00');
const headache = { symptomTypeId: 'headache', severity: 3 };
const parseFields = (fields: Partial<SymptomEntryInput>) =>
  parseSymptomEntryInput({ ...toSymptomEntryInput(undefined, now), ...fields }, now);

test('an entry needs a symptom or text', () => {
  expect(parseFields({ mood: 3 }).errors).toEqual({
    items: '症状を選ぶか、メモを入力してください',
  });
});

test('text alone is a valid entry', () => {
  expect(parseFields({ note: 'ねむい' }).value).toMatchObject({ items: [], note: 'ねむい' });
});

test('each selected symptom needs a severity', () => {
  expect(parseFields({ items: [headache, { symptomTypeId: 'edema' }] }).errors).toEqual({
    items: '選んだ症状の強さを選んでください',
  });
});

test('a note of 1,001 characters is rejected', () => {
  expect(parseFields({ note: 'あ'.repeat(1001) }).errors).toEqual({
    note: 'メモは1000文字までです（いま1001文字）',
  });
});

test('crisis details are dropped when no crisis is selected', () => {
  expect(
    parseFields({ items: [headache], triggers: ['heat'], durationMinutes: 'x' }).value,
  ).toMatchObject({ triggers: undefined, durationMinutes: undefined });
});

test('rating a symptom ends the symptom-free state', () => {
  expect(parseFields({ symptomFree: true, items: [headache] }).value).toHaveProperty(
    'symptomFree',
    undefined,
  );
});

test('recently used symptoms come first', () => {
  const entries = [
    createEntry('2027-01-09 08:00', { edema: 1 }),
    createEntry('2027-01-08 08:00', { headache: 1 }),
  ];
  expect(
    orderByRecentUse(listSymptoms([]), entries)
      .slice(0, 3)
      .map(({ id }) => id),
  ).toEqual(['edema', 'headache', 'limb_pain']);
});

test('a custom symptom cannot repeat an existing label', () => {
  expect(parseSymptomLabel(' 頭痛　', listSymptoms([])).error).toBe(
    '同じ名前の症状がすでにあります',
  );
});
