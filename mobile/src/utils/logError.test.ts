import { captureConsole } from '../../testing/captureConsole';
import { logError } from './logError';

const PRIVATE_TEXT = 'Dana Reyes';

afterEach(() => jest.restoreAllMocks());

function createErrorWithReplacedMessage() {
  const error = new Error(`Cannot save ${PRIVATE_TEXT}`);
  return Object.assign(error, { stack: error.stack, message: 'Cannot save' });
}

test('logs the type, code and stack frames of an error', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  logError('Read failed', Object.assign(new TypeError('No access'), { code: 'EACCES' }));

  expect(warn).toHaveBeenCalledWith('Read failed', {
    type: 'TypeError',
    code: 'EACCES',
    stack: expect.stringContaining('logError.test.ts'),
  });
});

test('logs at the given level', () => {
  const error = jest.spyOn(console, 'error').mockImplementation();

  logError('Read failed', new Error('No access'), 'error');

  expect(error).toHaveBeenCalledTimes(1);
});

test.each<[string, unknown]>([
  ['the message', new Error(PRIVATE_TEXT)],
  ['a message line that looks like a frame', new Error(`Meet\n  at ${PRIVATE_TEXT}`)],
  ['a message that remains only in the stack', createErrorWithReplacedMessage()],
  ['the cause', new Error('Failed', { cause: new Error(PRIVATE_TEXT) })],
  ['other properties', Object.assign(new Error('Failed'), { config: { data: PRIVATE_TEXT } })],
  ['a code that is not an identifier', Object.assign(new Error('Failed'), { code: PRIVATE_TEXT })],
  ['the message of a plain object', { message: PRIVATE_TEXT }],
  ['a thrown string', PRIVATE_TEXT],
])('omits %s', (_name, error) => {
  const getLog = captureConsole();

  logError('Save failed', error);

  expect(getLog()).toContain('Save failed');
  expect(getLog()).not.toContain(PRIVATE_TEXT);
});
