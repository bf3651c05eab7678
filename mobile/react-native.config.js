const ANDROID_ONLY_PACKAGES = [
  '@react-native-documents/picker',
  'react-native-background-actions',
  'react-native-fs',
  'react-native-permissions',
];

module.exports = {
  dependencies: Object.fromEntries(
    ANDROID_ONLY_PACKAGES.map((name) => [name, { platforms: { ios: null } }]),
  ),
};
