// These packages are published as ES modules or with JSX, so Babel has to transform them.
const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>', '<rootDir>/../dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join('|')})`],
  testTimeout: 60000,
  // Jest kills a worker that takes over 500 ms to exit, and freeing a 1 GB heap can take that long.
  // Replacing a worker between test files keeps its heap small.
  workerIdleMemoryLimit: '256MB',
};
