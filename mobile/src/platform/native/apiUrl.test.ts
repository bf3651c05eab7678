import { parseApiUrl } from './apiUrl';

test('a release build accepts https', () => {
  expect(parseApiUrl('https://example.com', { isDebugBuild: false })).toBe('https://example.com');
});

test('a release build refuses http', () => {
  expect(() => parseApiUrl('http://localhost:3000', { isDebugBuild: false })).toThrow('https://');
});

test('a debug build accepts http', () => {
  expect(parseApiUrl('http://localhost:3000', { isDebugBuild: true })).toBe(
    'http://localhost:3000',
  );
});

test('a missing address names the file to create', () => {
  expect(() => parseApiUrl(undefined, { isDebugBuild: true })).toThrow('mobile/.env');
});
