import { findExecutable } from '../../dev/stack/prerequisites';
import { SetupError } from '../../dev/stack/setupError';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const path = process.env.CHROMIUM_PATH || executableNames.map(findExecutable).find(Boolean);
  if (!path) throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}
