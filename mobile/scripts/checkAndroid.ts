// Checks what can be checked of the Android project without the Android SDK. It is no compiler.
import { checkAutolinking, checkGradlePaths } from './android/buildChecks';
import { checkKotlinImports, checkManifestClasses, checkModuleSpecs } from './android/codeChecks';
import { checkResourceReferences, checkXmlSyntax } from './android/resourceChecks';

const checks: Record<string, () => string[]> = {
  'Codegen specs and their Kotlin overrides': checkModuleSpecs,
  'Kotlin imports of app code': checkKotlinImports,
  'Manifest classes': checkManifestClasses,
  'XML syntax': checkXmlSyntax,
  'Resource references': checkResourceReferences,
  'Gradle paths': checkGradlePaths,
  Autolinking: checkAutolinking,
};

for (const [name, runCheck] of Object.entries(checks)) {
  const problems = runCheck();
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  for (const problem of problems) console.log(`       ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
