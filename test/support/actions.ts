import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { PICKER_LABEL } from '../../dev/fakes/pickerLabel';

type Name = string | RegExp;

/** Waits for the control, presses it and lets the resulting promises settle. */
export async function pressControl(
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch',
  name: Name,
) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export const pressButton = (name: Name) => pressControl('button', name);

export async function fillField(label: Name, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens the `DateTimeField` named `fieldName` and picks `localTime` (`YYYY-MM-DD HH:mm`). */
export async function pickDateTime(fieldName: Name, localTime: string) {
  await pressButton(fieldName);
  await fillField(PICKER_LABEL, localTime);
  await pressButton('決定');
}

export async function returnToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index]?.value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener('active')));
}
