import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '../src/App';
import type { TestApp } from './testApp';

configure({ asyncUtilTimeout: 15_000 });

interface RenderOptions {
  /** A `ringnote://` link to open once the app is running. */
  link?: string;
  /** The tab to select. */
  tab?: 'Calendar' | 'Tasks' | 'Calls' | 'Settings';
}

/** Mounts the whole app on `app`'s services and phone, and resolves once its first screen shows. */
export async function renderApp(app: TestApp, { link, tab }: RenderOptions = {}) {
  // Real services finish on their own schedule, outside `act`. Tests await what the user would see.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  render(<App platform={app.platform} loadServices={async () => app.services} />);
  await screen.findAllByRole('heading');
  if (link) await act(async () => app.phone.openLink(link));
  if (tab) await pressControl('tab', tab);
}

type Role = Parameters<typeof screen.findByRole>[0];

/** Waits for the enabled control with this role and accessible name, and presses it. */
export async function pressControl(role: Role, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the text of the field with this label. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function waitForTextToDisappear(text: string | RegExp) {
  await waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
