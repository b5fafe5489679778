import { fireEvent, screen } from '@testing-library/react-native';
import { createManySymptoms } from '../../dev/sampleData/manySymptoms';
import { sampleChild, sampleParent } from '../../dev/sampleData/sampleFamily';
import { createVersion } from '../../src/domain/doses/scheduleChanges';
import type { Draft, Medication } from '../../src/domain/records';
import { fillField, pressButton, pressControl, returnToForeground } from '../support/actions';
import { createEntry, createReading, toInstantInJapan } from '../support/fixtures';
import { createPhone, renderApp, TEST_TIME } from '../support/renderApp';

const medication: Draft<Medication> = {
  entityType: 'medication',
  id: 'losartan',
  profileId: sampleParent.id,
  name: 'ロサルタン錠25mg',
  dosePerTake: 1,
  unit: '錠',
  route: 'oral',
  source: 'manual',
  otc: false,
  startDate: '2027-01-10',
  alarmOn: false,
};

const painEntries = [
  createEntry('2027-01-02 20:00', { limb_pain: 8 }),
  createEntry('2027-01-05 20:00', { limb_pain: 4 }),
  createEntry('2027-01-07 20:00', { limb_pain: 5 }),
  createEntry('2027-01-09 20:00', { limb_pain: 3 }),
];

const renderTrends = (records: Draft[], tab = 'symptoms') =>
  renderApp({ records: [sampleParent, ...records], path: `/trends?tab=${tab}` });

const findChart = (title: string) =>
  screen.findByRole('img', { name: new RegExp(`^${title}のグラフ`) });

test('acceptance 2: a saved symptom appears on Home and on the graph for today', async () => {
  await renderApp({ records: [sampleParent] });

  await pressButton('症状を記録');
  await pressControl('checkbox', '手足の痛み');
  await pressControl('radio', '手足の痛みの強さ 6');
  await pressControl('radio', '気分 悪い');
  await fillField('メモ', '指先がじんじんする');
  await pressButton('さくらさんの記録を保存');

  expect(await screen.findByText('手足の痛み 6')).toBeOnTheScreen();
  expect(screen.getByText(/指先がじんじんする/)).toBeOnTheScreen();
  await pressControl('tab', 'ふりかえりタブ');
  expect(await findChart('手足の痛み')).toHaveAccessibleName(/最新は1月10日、強さ 6・気分 悪い/);
});

test('acceptance 5: an 08:00 dose without an action is counted as missed at 10:01', async () => {
  const pattern = { times: [{ timeOfDay: '08:00', dosePerTake: 1 }], anchorDate: '2027-01-10' };
  const savedAt = new Date(toInstantInJapan('2027-01-10 07:00'));
  const schedule = createVersion(medication, pattern, savedAt, 'schedule');
  const { phone } = await renderTrends([medication, schedule], 'medicines');
  expect(await screen.findByText('データが足りません')).toBeOnTheScreen();

  phone.clock.setTime('2027-01-10T10:01:00+09:00');
  await returnToForeground();

  expect(await screen.findByLabelText('未記録 1回中1回')).toBeOnTheScreen();
});

test('7 days is 8/2–8/8 after the app stayed in memory from 8/1', async () => {
  const phone = createPhone('2026-08-01T09:00:00+09:00');
  const entries = [
    createEntry('2026-08-01 08:00', { limb_pain: 9 }),
    createEntry('2026-08-02 08:00', { limb_pain: 2 }),
  ];
  await renderApp({ records: [sampleParent, ...entries], phone, path: '/trends' });
  await pressControl('tab', '7日');

  phone.clock.setTime('2026-08-08T09:00:00+09:00');
  await returnToForeground();

  expect(
    await screen.findByRole('img', { name: /8月2日から8月8日まで。あった日 1日中1日/ }),
  ).toBeOnTheScreen();
});

test('one point is drawn together with the not-enough-data message', async () => {
  await renderTrends(
    [createReading('2027-01-10 07:00', { systolic: 126, diastolic: 80 })],
    'vitals',
  );

  expect(await findChart('血圧')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '血圧を記録する' })).toBeOnTheScreen();
});

test('the button of an empty tab opens the form that adds a point', async () => {
  await renderTrends([]);

  await pressButton('症状を記録する');

  expect(await screen.findByRole('checkbox', { name: '手足の痛み' })).toBeOnTheScreen();
});

test('a touch on the graph selects the nearest recorded day, which opens on Home', async () => {
  await renderTrends(painEntries);

  fireEvent(await findChart('手足の痛み'), 'responderRelease', { nativeEvent: { locationX: 0 } });
  await pressButton('この日の記録を開く');

  expect(await screen.findByRole('heading', { name: '1月2日(土)' })).toBeOnTheScreen();
});

test('a row of the full table opens its day on Home', async () => {
  await renderTrends(painEntries);

  await pressButton('手足の痛みの表をすべて見る');
  await pressButton('1月2日(土) 強さ 8');

  expect(await screen.findByText('手足の痛み 8')).toBeOnTheScreen();
});

test('the selected tab is kept after a visit to Home', async () => {
  await renderTrends([]);
  await pressControl('tab', 'バイタル');

  await pressControl('tab', 'ホームタブ');
  await pressControl('tab', 'ふりかえりタブ');

  expect(await screen.findByRole('tab', { name: 'バイタル' })).toBeSelected();
});

test("switching the profile removes the other profile's graphs", async () => {
  await renderTrends([sampleChild, ...painEntries]);
  await findChart('手足の痛み');

  await pressButton(/記録する人を切り替える/);
  await pressControl('radio', /はると/);

  expect(await screen.findByText(/この期間の症状の記録はありません/)).toBeOnTheScreen();
});

test('twenty symptoms mount only the first graphs', async () => {
  await renderTrends(createManySymptoms(new Date(TEST_TIME)));

  const charts = await screen.findAllByRole('img', { name: /のグラフ/ });

  expect(charts.length).toBeLessThan(5);
});
