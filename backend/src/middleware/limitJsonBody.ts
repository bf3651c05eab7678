import { bodyLimit } from 'hono/body-limit';

import { ApiError } from '../errors.js';
import { MAX_JSON_BYTES } from '../limits.js';

export const limitJsonBody = bodyLimit({
  maxSize: MAX_JSON_BYTES,
  onError: () => {
    throw new ApiError('body_too_large');
  },
});
