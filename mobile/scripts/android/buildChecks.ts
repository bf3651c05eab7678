import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  ANDROID_DIRECTORY,
  findAll,
  PACKAGES_DIRECTORY,
  readMobileManifest,
  readSource,
  runPackageScript,
} from './project';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } | null } }>;
}

export function checkGradlePaths(): string[] {
  return ['settings.gradle', 'build.gradle', 'app/build.gradle'].flatMap((scriptName) => {
    const script = readSource(path.join(ANDROID_DIRECTORY, scriptName));
    return findAll(script.text, /["']((?:\$rootDir\/)?\.\.\/.+?)["']/g)
      .map((reference) =>
        reference.replace('$rootDir', ANDROID_DIRECTORY).replace('%OS-BIN%', 'linux64-bin'),
      )
      .filter((reference) => !existsSync(path.resolve(path.dirname(script.path), reference)))
      .map((reference) => `${scriptName} refers to ${reference}, which does not exist`);
  });
}

function hasAndroidProject(packageName: string): boolean {
  return ['android', 'platforms/android'].some((directory) =>
    existsSync(path.join(PACKAGES_DIRECTORY, packageName, directory, 'src/main')),
  );
}

export function checkAutolinking(): string[] {
  const config = JSON.parse(
    runPackageScript('react-native/cli.js', ['config']),
  ) as AutolinkingConfig;

  return Object.keys(readMobileManifest().dependencies)
    .filter(hasAndroidProject)
    .flatMap((packageName) => {
      const project = config.dependencies[packageName]?.platforms.android;
      if (!project) return `Autolinking does not find ${packageName}`;
      const scriptPath = path.join(project.sourceDir, 'build.gradle');
      const usesJcenter =
        existsSync(scriptPath) && /^\s*jcenter\(\)/m.test(readSource(scriptPath).text);
      return usesJcenter ? `${packageName} calls jcenter(), which Gradle 9 removed` : [];
    });
}
