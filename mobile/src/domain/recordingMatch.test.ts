import { estimateCallEnd, matchRecordings } from './recordingMatch';

const END_MS = Date.UTC(2027, 0, 12, 10);

function buildCall(id, { endsAfterSec = 0, durationSec = 30, ...overrides } = {}) {
  const endMs = END_MS + endsAfterSec * 1000;
  return {
    id,
    rowId: id,
    number: '+12025550101',
    cachedName: null,
    type: 'incoming',
    startedAtMs: endMs - durationSec * 1000,
    durationSec,
    earliestEndMs: endMs,
    latestEndMs: endMs,
    isExcluded: false,
    ...overrides,
  };
}

function buildFile(label, modifiedAfterSec = 0) {
  const name = `Call recording ${label}_270112_095930.m4a`;
  return { uri: name, name, sizeBytes: 1000, modifiedAtMs: END_MS + modifiedAfterSec * 1000 };
}

describe('estimateCallEnd', () => {
  const entry = { startedAtMs: 1_000_000, durationSec: 60 };

  test('prefers the first hang-up after the logged duration', () => {
    const end = estimateCallEnd(entry, [900_000, 1_140_000, 1_075_000]);

    expect(end).toEqual({ earliestEndMs: 1_075_000, latestEndMs: 1_075_000 });
  });

  test('allows for ringing when only a later call has a hang-up time', () => {
    const end = estimateCallEnd(entry, [2_000_000]);

    expect(end).toEqual({ earliestEndMs: 1_060_000, latestEndMs: 1_150_000 });
  });
});

describe('matchRecordings', () => {
  test.each([
    [-121, false],
    [-120, true],
    [120, true],
    [121, false],
  ])('a file modified %i s after the call ends matches: %s', (offsetSec, expected) => {
    const call = buildCall('a', { durationSec: 600 });

    expect(matchRecordings([call], [buildFile('2025550101', offsetSec)]).has('a')).toBe(expected);
  });

  test('ignores a file that was finished before the call started', () => {
    expect(matchRecordings([buildCall('a')], [buildFile('Mara', -40)]).size).toBe(0);
  });

  test.each([
    ['+12025550101', '2025550101'],
    ['+12025550101', '0012025550101'],
    ['+447700900123', '07700900123'],
  ])('matches the logged number %s to %s in a file name', (number, writtenNumber) => {
    const matches = matchRecordings([buildCall('a', { number })], [buildFile(writtenNumber)]);

    expect(matches.has('a')).toBe(true);
  });

  test('ignores a file that names another number', () => {
    expect(matchRecordings([buildCall('a')], [buildFile('4155550101')]).size).toBe(0);
  });

  test("does not read digits in the caller's name as another number", () => {
    const call = buildCall('a', { cachedName: 'Order 5512345' });

    expect(matchRecordings([call], [buildFile('Order 5512345')]).has('a')).toBe(true);
  });

  test('gives a file to one call only', () => {
    const calls = [buildCall('a'), buildCall('b', { endsAfterSec: 40, durationSec: 40 })];

    expect([...matchRecordings(calls, [buildFile('2025550101', 41)]).keys()]).toEqual(['b']);
  });

  test("prefers the caller's name to a nearer time", () => {
    const calls = [
      buildCall('a', { cachedName: 'Mara / Florist' }),
      buildCall('b', { endsAfterSec: 50, number: '+12025550102' }),
    ];

    expect([...matchRecordings(calls, [buildFile('Mara _ Florist', 49)]).keys()]).toEqual(['a']);
  });

  describe('when an excluded call ends 50 s later', () => {
    const excluded = { endsAfterSec: 50, number: '+12025550102', isExcluded: true };

    test('flags a file that only its time ties to the other call', () => {
      const calls = [buildCall('a'), buildCall('b', excluded)];

      const matches = matchRecordings(calls, [buildFile('Mara', 25)]);

      expect([...matches.values()].map((match) => match.mayBeExcluded)).toEqual([true]);
    });

    test('clears a file that names the other caller', () => {
      const calls = [
        buildCall('a', { cachedName: 'Mara' }),
        buildCall('b', { ...excluded, cachedName: 'Teo' }),
      ];

      expect(matchRecordings(calls, [buildFile('Mara', 25)]).get('a').mayBeExcluded).toBe(false);
    });

    test("flags a file whose name contains both callers' names", () => {
      const calls = [
        buildCall('a', { cachedName: 'Mara' }),
        buildCall('b', { ...excluded, cachedName: 'Mara Quill' }),
      ];

      const matches = matchRecordings(calls, [buildFile('Mara Quill', 21)]);

      expect(matches.get('a').mayBeExcluded).toBe(true);
    });
  });
});
