import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../..');
export const PACKAGES_DIRECTORY = path.resolve(MOBILE_DIRECTORY, '../node_modules');
export const ANDROID_DIRECTORY = path.join(MOBILE_DIRECTORY, 'android');
export const MAIN_DIRECTORY = path.join(ANDROID_DIRECTORY, 'app/src/main');
export const APP_PACKAGE = 'app.ringnote';

export interface SourceFile {
  path: string;
  name: string;
  text: string;
}

interface MobileManifest {
  dependencies: Record<string, string>;
  codegenConfig: { name: string; jsSrcsDir: string; android: { javaPackageName: string } };
}

export function readSource(filePath: string): SourceFile {
  return { path: filePath, name: path.basename(filePath), text: readFileSync(filePath, 'utf8') };
}

export function listFilePaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

export function readSources(directory: string, extension: string): SourceFile[] {
  return listFilePaths(directory)
    .filter((filePath) => filePath.endsWith(extension))
    .map(readSource);
}

export function readMobileManifest(): MobileManifest {
  return JSON.parse(readSource(path.join(MOBILE_DIRECTORY, 'package.json')).text) as MobileManifest;
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '');
}

/** Runs a script from node_modules in mobile/, and returns its standard output. */
export function runPackageScript(scriptPath: string, scriptArguments: string[]): string {
  return execFileSync(
    process.execPath,
    [path.join(PACKAGES_DIRECTORY, scriptPath), ...scriptArguments],
    { cwd: MOBILE_DIRECTORY, encoding: 'utf8' },
  );
}
