import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { ExternalStorageDirectoryPath } from 'react-native-fs';
import vendorCases from '../../../domain/recordingFileName.cases.json';
import { getVendorFile, listVendorFiles } from './vendorDirectories';

// The library's functions, on a temporary directory.
jest.mock('react-native-fs', () => {
  const fs = jest.requireActual('node:fs');
  const { tmpdir } = jest.requireActual('node:os');
  const describeItem = (itemPath, name) => {
    const stats = fs.statSync(itemPath);
    const [isFile, isDirectory] = [() => stats.isFile(), () => stats.isDirectory()];
    return { path: itemPath, name, size: stats.size, mtime: stats.mtime, isFile, isDirectory };
  };
  return {
    ExternalStorageDirectoryPath: fs.mkdtempSync(`${tmpdir()}/ringnote-storage-`),
    exists: async (itemPath) => fs.existsSync(itemPath),
    stat: async (itemPath) => describeItem(itemPath),
    readDir: async (directory) =>
      fs.readdirSync(directory).map((name) => describeItem(`${directory}/${name}`, name)),
  };
});

function addFile(relativePath) {
  const filePath = path.join(ExternalStorageDirectoryPath, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, 'audio');
  return filePath;
}

afterEach(() => rmSync(ExternalStorageDirectoryPath, { recursive: true, force: true }));

// Android's shared storage ignores case, unlike this test's directory.
const directories = new Set(
  vendorCases.map(({ directory }) => directory.replace('Call recordings', 'Call Recordings')),
);

test.each([...directories])('a file in %s is listed once', async (directory) => {
  addFile(`${directory}/call.m4a`);

  expect(await listVendorFiles(0)).toMatchObject([{ name: 'call.m4a', sizeBytes: 5 }]);
});

test('an older file is not listed', async () => {
  addFile('Recordings/Call/call.m4a');

  expect(await listVendorFiles(Date.now() + 60_000)).toEqual([]);
});

test('the URI of a name with #, ? and % leads back to its file', async () => {
  const filePath = addFile('Recordings/Call/$shop¥ #2? 100%.m4a');

  const [file] = await listVendorFiles(0);

  expect(fileURLToPath(file.uri)).toBe(filePath);
  expect(await getVendorFile(file.uri)).toEqual(file);
});

test('a deleted file resolves to null', async () => {
  expect(await getVendorFile(`file://${ExternalStorageDirectoryPath}/Call/gone.m4a`)).toBeNull();
});
