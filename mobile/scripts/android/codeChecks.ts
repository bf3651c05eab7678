import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  APP_PACKAGE,
  findAll,
  MAIN_DIRECTORY,
  PACKAGES_DIRECTORY,
  readMobileManifest,
  readSource,
  readSources,
  runPackageScript,
  type SourceFile,
} from './project';

const KOTLIN_TYPES: Record<string, string> = { double: 'Double', boolean: 'Boolean' };
/** Where the libraries whose classes the manifest names keep their sources. */
const LIBRARY_SOURCE_DIRECTORIES = ['react-native-background-actions/android/src/main/java'];

const { codegenConfig } = readMobileManifest();
const kotlinSources = readSources(MAIN_DIRECTORY, '.kt');

/** Runs the two scripts that React Native's Gradle plugin runs, and returns the Java specs. */
function generateSpecs(): SourceFile[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'ringnote-codegen-'));
  const schemaPath = path.join(outputDirectory, 'schema.json');
  try {
    runPackageScript('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
      '--platform=android',
      schemaPath,
      codegenConfig.jsSrcsDir,
    ]);
    runPackageScript('react-native/scripts/generate-specs-cli.js', [
      '--platform=android',
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}`,
      `--libraryName=${codegenConfig.name}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    ]);
    return readSources(outputDirectory, 'Spec.java');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Returns each abstract method of `spec` as the Kotlin declaration that overrides it. */
function listExpectedOverrides(spec: SourceFile): string[] {
  const toKotlinType = (javaType: string) => KOTLIN_TYPES[javaType] ?? javaType;
  const methods = spec.text.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g);
  return [...methods].map(([, returnType = '', name, javaParameters = '']) => {
    const parameters = [...javaParameters.matchAll(/(\w+) (\w+)/g)].map(
      ([, type = '', parameterName]) => `${parameterName}: ${toKotlinType(type)}`,
    );
    const returnClause = returnType === 'void' ? '' : `: ${toKotlinType(returnType)}`;
    return `override fun ${name}(${parameters.join(', ')})${returnClause}`;
  });
}

export function checkModuleSpecs(): string[] {
  const specs = generateSpecs();
  if (specs.length === 0) return [`Codegen found no spec in ${codegenConfig.jsSrcsDir}`];

  return specs.flatMap((spec) => {
    const className = path.basename(spec.name, '.java');
    const module = kotlinSources.find(({ text }) => text.includes(`: ${className}(`));
    if (!module) return [`No Kotlin class extends ${className}`];
    const registration = `${className}.NAME to ::${path.basename(module.name, '.kt')}`;
    const isRegistered = kotlinSources.some(({ text }) => text.includes(registration));
    return [
      ...(isRegistered ? [] : [`The React package lacks "${registration}"`]),
      ...listExpectedOverrides(spec)
        .filter((declaration) => !module.text.includes(declaration))
        .map((declaration) => `${module.name} lacks "${declaration}"`),
    ];
  });
}

/** Returns the qualified names of the public top-level Kotlin declarations. */
function listDeclarations(): Set<string> {
  return new Set(
    kotlinSources.flatMap(({ text }) => {
      const [packageName] = findAll(text, /^package (.+)$/gm);
      const names = findAll(text, /^(?:data |const )?(?:class|object|fun|val) (?:\w+\.)?(\w+)/gm);
      return names.map((name) => `${packageName}.${name}`);
    }),
  );
}

export function checkKotlinImports(): string[] {
  const declarations = listDeclarations();
  const isGenerated = (name: string) =>
    name === `${APP_PACKAGE}.R` || name.startsWith(`${codegenConfig.android.javaPackageName}.`);

  return kotlinSources.flatMap((source) =>
    findAll(source.text, /^import (.+)$/gm)
      .filter((name) => name.startsWith(`${APP_PACKAGE}.`))
      .filter((name) => !isGenerated(name) && !declarations.has(name))
      .map((name) => `${source.name} imports ${name}, which is not declared`),
  );
}

export function checkManifestClasses(): string[] {
  const { text } = readSource(path.join(MAIN_DIRECTORY, 'AndroidManifest.xml'));
  const declarations = listDeclarations();
  const isLibraryClass = (name: string) =>
    LIBRARY_SOURCE_DIRECTORIES.some((directory) =>
      existsSync(path.join(PACKAGES_DIRECTORY, directory, `${name.replaceAll('.', '/')}.java`)),
    );

  return findAll(text, /<(?:application|activity|receiver|service)\s[^>]*?android:name="(.+?)"/g)
    .map((name) => (name.startsWith('.') ? APP_PACKAGE + name : name))
    .filter((name) => !declarations.has(name) && !isLibraryClass(name))
    .map((name) => `AndroidManifest.xml names ${name}, which does not exist`);
}
