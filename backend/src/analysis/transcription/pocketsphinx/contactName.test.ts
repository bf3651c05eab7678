import { expect, it } from 'vitest';
import { getNameWordsByToken } from './contactName.js';

it.each([
  ['Dana Whitfield', ['dana', 'whitfield']],
  ['Dana', ['dana', 'dana']],
  ['Dr. José O’Brien (dentist)', ['jose', "o'brien"]],
  ['Tom .* \n[plumber]', ['tom', 'plumber']],
  ['+1 415 555 0142', []],
  ['김민수', []],
  [null, []],
])('reads the given and family name of %j', (contactName, expectedWords) => {
  expect([...getNameWordsByToken(contactName).values()]).toEqual(expectedWords);
});
