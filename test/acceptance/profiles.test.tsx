import { screen } from '@testing-library/react-native';
import { sampleParent } from '../../dev/sampleData/sampleFamily';
import { fillField, pressButton, pressControl, returnToForeground } from '../support/actions';
import { renderApp } from '../support/renderApp';

test('acceptance 1: creating the first profile leads to an empty Home', async () => {
  await renderApp();

  await pressButton('サインイン');
  await fillField('名前', 'Self');
  await pressButton('記録をはじめる');

  expect(await screen.findByText('今日の記録はまだありません')).toBeOnTheScreen();
});

test('a saved symptom appears on Home', async () => {
  const { phone } = await renderApp({ records: [sampleParent] });
  await pressButton('症状を記録');
  await pressControl('checkbox', '手足の痛み');
  await pressControl('radio', '手足の痛みの強さ 6');
  await pressButton('さくらさんの記録を保存');
  expect(await screen.findByText('手足の痛み 6')).toBeOnTheScreen();
  phone.clock.setTime('2027-01-17T09:00:00+09:00');
  await returnToForeground();
  expect(await screen.findByText('1月17日(日)')).toBeOnTheScreen();
});
