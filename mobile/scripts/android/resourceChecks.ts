import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import { findAll, listFilePaths, MAIN_DIRECTORY, readSources } from './project';

const RESOURCE_DIRECTORY = path.join(MAIN_DIRECTORY, 'res');
/** React Native's template refers to AppCompat's resources, which have this prefix. */
const APP_COMPAT_PATTERN = /\/abc_/;

const xmlSources = readSources(MAIN_DIRECTORY, '.xml');

export function checkXmlSyntax(): string[] {
  return xmlSources.flatMap(({ name, text }) => {
    const result = XMLValidator.validate(text);
    return result === true ? [] : `${name}:${result.err.line}: ${result.err.msg}`;
  });
}

/** Returns each resource as `type/name`. A value needs a default, so values-night is left out. */
function listResources(): Set<string> {
  const fileResources = listFilePaths(RESOURCE_DIRECTORY).map((filePath) => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    return `${type}/${path.parse(filePath).name}`;
  });
  const values = readSources(path.join(RESOURCE_DIRECTORY, 'values'), '.xml').flatMap(({ text }) =>
    [...text.matchAll(/<(color|dimen|plurals|string|style)\s+name="(.+?)"/g)].map(
      ([, type, name]) => `${type}/${name}`,
    ),
  );
  const ids = xmlSources.flatMap(({ text }) => findAll(text, /@\+(id\/\w+)/g));
  return new Set([...fileResources, ...values, ...ids]);
}

export function checkResourceReferences(): string[] {
  const resources = listResources();
  const xmlReferences = xmlSources.flatMap(({ name, text }) =>
    findAll(text, /[">]@([a-z]+\/[\w.]+)/g).map((resource) => ({ name, resource })),
  );
  const kotlinReferences = readSources(MAIN_DIRECTORY, '.kt').flatMap(({ name, text }) =>
    findAll(text, /(?<![\w.])R\.(\w+\.\w+)/g).map((field) => ({
      name,
      resource: field.replace('.', '/'),
    })),
  );

  return [...xmlReferences, ...kotlinReferences]
    .filter(({ resource }) => !resources.has(resource) && !APP_COMPAT_PATTERN.test(resource))
    .map(({ name, resource }) => `${name} refers to ${resource}, which does not exist`);
}
