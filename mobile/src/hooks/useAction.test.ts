import { act, renderHook } from '@testing-library/react-native';
import { captureConsole } from '../../testing/captureConsole';
import { useAction } from './useAction';

afterEach(() => jest.restoreAllMocks());

test('an unexpected error is logged without its message', async () => {
  const getLog = captureConsole();
  const saveTask = () => Promise.reject(new Error('Cannot save "Call Dana"'));
  const { result } = renderHook(() => useAction(saveTask, { errorDisplay: 'inline' }));

  await act(() => result.current.run());

  expect(getLog()).toContain('Action failed');
  expect(getLog()).not.toContain('Dana');
});
