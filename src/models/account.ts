/** The account linked to this phone. The server does not store `email`. */
export interface Account {
  userId: string;
  email: string;
  signedInAt: string;
}

/** An expired session keeps its account linked. */
export type Session =
  | {status: 'signedOut'; account: null}
  | {status: 'signedIn' | 'expired'; account: Account};
