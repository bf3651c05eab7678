import { isPhoneCallRecording, parseRecordingFileName } from './recordingFileName';
// Model-labelled. Each case's `evidence` says how far its pattern is confirmed.
import vendorCases from './recordingFileName.cases.json';

describe('parseRecordingFileName', () => {
  test.each(vendorCases)('$vendor: $fileName', ({ fileName, expectedPhoneNumber }) => {
    expect(parseRecordingFileName(fileName)).toEqual({ phoneNumber: expectedPhoneNumber });
  });

  test.each([
    ['2025120101-2603121415.mp3', '2025120101'],
    ['2603121415_260312_141503.m4a', '2603121415'],
    ['13812345678_20260312141503.mp3', '13812345678'],
    ['440312141503-2603121415.mp3', '440312141503'],
  ])('keeps a number that resembles a timestamp: %s', (fileName, phoneNumber) => {
    expect(parseRecordingFileName(fileName)).toEqual({ phoneNumber });
  });

  test('reads a number whose area code is in parentheses', () => {
    const fileName = 'Call recording (202) 555-0101_260312_141503.m4a';

    expect(parseRecordingFileName(fileName)).toEqual({ phoneNumber: '2025550101' });
  });
});

describe('isPhoneCallRecording', () => {
  test.each([
    'Call recording Mic Sato_260312_141503.m4a',
    '2026-03-12 14-15-03 (phone) Teo Brandt (2025550128) ↙.m4a',
    '2025550110-2603121415.MP3',
  ])('accepts %s', (fileName) => {
    expect(isPhoneCallRecording(fileName)).toBe(true);
  });

  test.each([
    '2026-03-12 14-15-03 (whatsapp) Teo Brandt.m4a',
    'whatsapp_20260312-141503_Ines Varga.amr',
    'mic_20260312-141503.amr',
    '.pending-1773324903-Call recording 2025550101.m4a',
    '20260312_141503.088-0400_in_+12025550125.json',
  ])('ignores %s', (fileName) => {
    expect(isPhoneCallRecording(fileName)).toBe(false);
  });
});
