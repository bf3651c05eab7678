import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { combineTextScales, computeTextStyle } from './typography';

test('body text is 18 dp by default', () => {
  expect(computeTextStyle(1, 'body')).toMatchObject({ fontSize: 18, lineHeight: 24 });
});

test('body text is 27 dp at 1.5×', () => {
  expect(computeTextStyle(1.5, 'body')).toMatchObject({ fontSize: 27, lineHeight: 36 });
});

test('a headline grows by a quarter at 1.5×', () => {
  expect(computeTextStyle(1.5, 'headline').fontSize).toBe(40);
});

test('tab labels do not scale', () => {
  expect(computeTextStyle(1.5, 'tabLabel').fontSize).toBe(14);
});

test.each([
  { appScale: 1, systemScale: 1.3, expected: 1.3 },
  { appScale: 1.2, systemScale: 1.15, expected: 1.38 },
  { appScale: 1.5, systemScale: 2, expected: 1.5 },
  { appScale: 1, systemScale: 0.85, expected: 1 },
])(
  'app scale $appScale and system scale $systemScale give $expected',
  ({ appScale, systemScale, expected }) => {
    expect(combineTextScales(appScale, systemScale)).toBeCloseTo(expected);
  },
);

test.each(['regular', 'medium', 'semibold', 'bold', 'extrabold', 'italic'])(
  'the %s weight has a font file',
  (weight) => {
    const { fontFamily } = computeTextStyle(1, 'body', weight);

    expect(existsSync(join(__dirname, '../../assets/fonts', `${fontFamily}.ttf`))).toBe(true);
  },
);
