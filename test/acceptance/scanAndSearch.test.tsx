import { act, screen, waitFor } from 'expo-router/testing-library';
import { readCodePicture, type CodePictureName } from '../../dev/sampleData/dispensingCodes';
import { sampleParent } from '../../dev/sampleData/sampleFamily';
import type { Draft } from '../../src/domain/records';
import type { PermissionStatus } from '../../src/services/device/system';
import { fillField, pressButton, pressControl } from '../support/actions';
import { createPhone, renderApp } from '../support/renderApp';
import { runWithoutBuffer } from '../support/runWithoutBuffer';

const activeTegretol: Draft = {
  entityType: 'medication',
  id: 'tegretol',
  profileId: sampleParent.id,
  name: 'テグレトール錠100mg',
  dosePerTake: 1,
  unit: '錠',
  route: 'oral',
  source: 'manual',
  otc: false,
  startDate: '2026-12-01',
  alarmOn: false,
};

async function openScan(records: Draft[] = [], permission: PermissionStatus = 'granted') {
  const phone = createPhone();
  phone.camera.setPermission(permission);
  const { recordStore } = await renderApp({
    phone,
    records: [sampleParent, ...records],
    path: '/medicine/scan',
  });

  async function scanPicture(name: CodePictureName, buttonName = '撮影して読み取る') {
    phone.camera.enqueueJpeg(readCodePicture(name));
    await pressButton(buttonName);
    await waitFor(() => expect(screen.queryByText('読み取っています')).toBeNull());
  }

  const readMedications = () => recordStore.readCollection('medication', sampleParent.id);
  return { phone, scanPicture, readMedications };
}

async function searchDrugs(query: string, records: Draft[] = []) {
  await renderApp({ records: [sampleParent, ...records], path: '/medicine/search' });
  await fillField('お薬の名前や成分', query);
}

describe('scan', () => {
  beforeAll(() => void runWithoutBuffer(() => jest.requireActual('@exodus/bytes/encoding.js')));

  test('acceptance 4: a code with 2 drugs lists them with the date and creates 2 scanned medicines', async () => {
    const { scanPicture, readMedications } = await openScan();
    await scanPicture('two-drugs');
    expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(2);
    expect(screen.getByText('1月8日(金) 調剤')).toBeOnTheScreen();

    await pressButton(/2件追加/);

    await waitFor(() => expect(screen).toHavePathname('/medicines'));
    expect(await readMedications()).toMatchObject([
      { name: 'ガラフォルドカプセル123mg', source: 'scan', dispensedOn: '2027-01-08' },
      { name: 'テグレトール錠100mg', source: 'scan', dispensedOn: '2027-01-08' },
    ]);
  });

  test("the patient's name and birth date are not stored", async () => {
    const { phone, scanPicture } = await openScan();
    await scanPicture('two-drugs');
    await pressButton(/2件追加/);
    await screen.findByText('お薬を2件追加しました');

    const storedText = [...phone.keyValueStorage.values.values()].join();
    expect(storedText).not.toMatch(/花子|ハナコ|1985-?04-?12/);
  });

  test('a refill of an active medicine is flagged and creates no second medicine', async () => {
    const { scanPicture, readMedications } = await openScan([activeTegretol]);
    await scanPicture('two-drugs');
    expect(await screen.findByText('使用中')).toBeOnTheScreen();

    await pressButton(/1件追加/);

    expect(await readMedications()).toHaveLength(2);
  });

  test('a split code shows its progress', async () => {
    const { scanPicture } = await openScan();
    await scanPicture('refill-1');
    await scanPicture('refill-3');
    expect(await screen.findByText('3個中2個を読み取りました')).toBeOnTheScreen();
  });

  test('unequal doses are saved only after the user enters them', async () => {
    const { scanPicture, readMedications } = await openScan([activeTegretol]);
    for (const name of ['refill-1', 'refill-2', 'refill-3'] as const) await scanPicture(name);
    await pressControl('checkbox', /ヒルドイド/);
    await pressButton(/2件追加/);
    expect(await readMedications()).toHaveLength(1);

    await fillField('1回目の量', '１');
    await fillField('2回目の量', '2');
    await pressButton(/2件追加/);

    expect(await readMedications()).toHaveLength(3);
  });

  test('a code in view takes the picture without the shutter button', async () => {
    const { phone } = await openScan();
    await screen.findByRole('button', { name: '撮影して読み取る' });
    phone.camera.enqueueJpeg(readCodePicture('two-drugs'));

    await act(async () => phone.camera.detectCode());

    expect(await screen.findByText('テグレトール錠100mg')).toBeOnTheScreen();
  });

  test('a denied camera offers Settings', async () => {
    const { phone } = await openScan([], 'denied');
    await pressButton('設定を開く');
    expect(phone.systemSettings.openedScreens).toEqual(['app']);
  });

  test('a library picture of a prescription code gets its own message', async () => {
    const { scanPicture } = await openScan([], 'denied');
    await scanPicture('prescription', '写真から読み取る');
    expect(await screen.findByText(/これは処方箋のコードです/)).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('a result opens the form with its code and route', async () => {
    await searchDrugs('りぷれがる');
    await screen.findByText('1件');
    await pressButton(/リプレガル/);
    expect(screen).toHaveSearchParams({
      name: 'リプレガル点滴静注用3.5mg',
      drugCode: '620004429',
      strength: '3.5mg3.5mL',
      unit: '瓶',
      route: 'infusion',
      source: 'database',
    });
  });

  test('a miss opens manual entry with the typed name', async () => {
    await searchDrugs(' 正露丸 ');
    await pressButton('この名前で手入力する');
    expect(screen).toHaveSearchParams({ name: '正露丸', source: 'manual' });
  });

  test('an active medicine is marked', async () => {
    await searchDrugs('てぐれとーる', [activeTegretol]);
    expect(await screen.findByRole('button', { name: /錠100mg/ })).toHaveTextContent(/使用中/);
  });
});
