/** An error whose `message` is written for the app's user and can be shown as it is. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}
