import { act } from '@testing-library/react-native';
import type { Instant } from '../src/domain/records';
import { pressButton } from './renderApp';
import type { TestApp } from './testApp';

/** Presses the button named `buttonName`, and confirms `value` in the picker that it opens. */
export async function pickDateOrTime(app: TestApp, buttonName: string | RegExp, value: Instant) {
  await pressButton(buttonName);
  const picker = app.phone.openPicker.getState();
  if (!picker) throw new Error(`The button ${buttonName} opened no picker`);
  await act(async () => picker.onConfirm(new Date(value)));
}
