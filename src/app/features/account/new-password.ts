import { MIN_PASSWORD_LENGTH } from '../../../contract/account.ts';

export const NEW_PASSWORD = {
  type: 'password',
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
};
