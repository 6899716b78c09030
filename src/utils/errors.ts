/** An error whose message is written for the user: it names the cause and what to do next. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}
