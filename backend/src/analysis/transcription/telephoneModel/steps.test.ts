import { expect, it } from 'vitest';
import { INPUT_LENGTH, trimToSteps } from './steps.js';

it('drops a last frame that does not fill a step', () => {
  expect(trimToSteps(new Float32Array(2.5 * INPUT_LENGTH))).toHaveLength(2 * INPUT_LENGTH);
});
