import { MIN_PASSWORD_LENGTH } from '../../../contract/account.ts';
import { t } from '../../../contract/language/words.ts';

export const newPassword = (): { type: string; autoComplete: string; hint: string } => ({
  type: 'password',
  autoComplete: 'new-password',
  hint: t('At least {count, plural, one {# character} other {# characters}}.', { count: MIN_PASSWORD_LENGTH }),
});
