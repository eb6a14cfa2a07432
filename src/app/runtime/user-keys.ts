/** Names a user's record on the device, and what they saved there. */
export const userKey = (id: string): string => `user ${id}`;
/** Each window keeps its own choice of account, and a new one starts with the latest. */
export const ACCOUNT_KEY = 'account';

/** After an expired session some of what this user saved is left, and after a sign-out none. */
export const lastUserKey = (): string =>
  userKey(sessionStorage.getItem(ACCOUNT_KEY) ?? localStorage.getItem(ACCOUNT_KEY) ?? '');
