// Checks the release bundles that `npm run bundle` has written to mobile/build.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY, PACKAGES_DIRECTORY } from './android/project';

const ANDROID_BUNDLE_PATH = path.join(MOBILE_DIRECTORY, 'build/android/index.android.bundle');
const IOS_BUNDLE_PATH = path.join(MOBILE_DIRECTORY, 'build/ios/main.jsbundle');
const ANDROID_MODULE_NAMES = [
  'RingnoteCallLog',
  'RNBackgroundActions',
  'RNDocumentPicker',
  'RNFSManager',
  'RNPermissions',
];
const HERMES_COMPILERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const iosBundle = readFileSync(IOS_BUNDLE_PATH, 'utf8');
const leakedNames = ANDROID_MODULE_NAMES.filter((name) => iosBundle.includes(name));
if (leakedNames.length > 0) throw new Error(`The iOS bundle loads ${leakedNames.join(', ')}`);
console.log('The iOS bundle holds no Android-only module');

const host = `${process.platform}-${process.arch}`;
const compiler = HERMES_COMPILERS[host];
if (compiler) {
  // Hermes refuses some syntax and regular expressions that Node and Chromium accept.
  const compilerPath = path.join(PACKAGES_DIRECTORY, 'hermes-compiler/hermesc', compiler);
  for (const bundlePath of [ANDROID_BUNDLE_PATH, IOS_BUNDLE_PATH]) {
    const compilerArguments = ['-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath];
    execFileSync(compilerPath, compilerArguments, { stdio: 'inherit' });
  }
  console.log('Hermes compiles both bundles');
} else {
  console.log(`The bundles were not compiled: Hermes has no compiler for ${host}`);
}
