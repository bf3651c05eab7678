import { spawnSync } from 'node:child_process';
import { mkdir, readdir, utimes } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';

import { subMinutes } from 'date-fns';
import { expect } from 'vitest';

import { test as baseTest } from '../../testing/fixtures.js';
import { createAudioDirectory, deleteOrphanedAudio } from './audioDirectories.js';

const EXITED_PROCESS_ID = spawnSync(process.execPath, ['--version']).pid;

const test = baseTest.extend('isDeleted', ({ temporaryDirectory }) => async (name, ageMin = 0) => {
  const modifiedAt = subMinutes(new Date(), ageMin);
  await mkdir(join(temporaryDirectory, name));
  await utimes(join(temporaryDirectory, name), modifiedAt, modifiedAt);
  await deleteOrphanedAudio(temporaryDirectory);
  return (await readdir(temporaryDirectory)).length === 0;
});

function formatName(host, processId) {
  return `ringnote-audio-${host}-${processId}-abc123`;
}

test('deletes the audio of an exited process', async ({ isDeleted }) => {
  expect(await isDeleted(formatName(hostname(), EXITED_PROCESS_ID))).toBe(true);
});

test("deletes the audio of an earlier process with this one's ID", async ({ isDeleted }) => {
  expect(await isDeleted(formatName(hostname(), process.pid), 30)).toBe(true);
});

test('deletes audio that is older than any job', async ({ isDeleted }) => {
  expect(await isDeleted(formatName('other-host', 1), 76)).toBe(true);
});

test('keeps the audio of another running process', async ({ isDeleted }) => {
  expect(await isDeleted(formatName(hostname(), process.ppid), 30)).toBe(false);
});

test('keeps the recent audio of another host', async ({ isDeleted }) => {
  expect(await isDeleted(formatName('other-host', EXITED_PROCESS_ID))).toBe(false);
});

test('keeps the directories of other programs', async ({ isDeleted }) => {
  expect(await isDeleted('other-program', 1_000)).toBe(false);
});

test("keeps this process's audio", async ({ temporaryDirectory }) => {
  await createAudioDirectory(temporaryDirectory);

  await deleteOrphanedAudio(temporaryDirectory);

  expect(await readdir(temporaryDirectory)).toHaveLength(1);
});
