import { inspect } from 'node:util';
import { createTestApp, DANA } from '../../testing/testApp';

afterEach(() => jest.restoreAllMocks());

it.each(['listFiles', 'getFile'] as const)(
  "logs a failure of %s without the recording's name",
  async (method) => {
    const app = await createTestApp();
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const error = new Error(`Cannot read Call recording ${DANA.number}.m4a`);
    app.platform.telephony.recordings[method] = () =>
      Promise.reject(Object.assign(error, { code: 'EACCES' }));

    await app.completeCall();

    const log = inspect(warn.mock.calls);
    expect(log).toContain('EACCES');
    expect(log).not.toContain(DANA.number);
  },
);
