import { inspect } from 'node:util';

/** Mocks `console.warn` and `console.error`, and returns a getter of their arguments as text. */
export function captureConsole(): () => string {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const error = jest.spyOn(console, 'error').mockImplementation();
  return () => inspect([...warn.mock.calls, ...error.mock.calls], { depth: null });
}
