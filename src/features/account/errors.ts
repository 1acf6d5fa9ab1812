/** A valid code signed in to another account than the one linked to this phone. */
export class AccountMismatchError extends Error {
  readonly name = 'AccountMismatchError';
}
