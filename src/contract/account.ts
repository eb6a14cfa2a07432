import * as z from 'zod';
import { endpoint, Id, NoReply, Role, Timestamp } from './endpoint.ts';
import { LANGUAGE_CODES } from './language/languages.ts';
import { msg, t, type Words } from './language/words.ts';
import { fieldProblem, Problem } from './problem.ts';
import { eventKind } from './realtime.ts';
import { fitsLength, fold, requiredText, textUpTo, tooLong, withoutInvisibles } from './values/text.ts';

export const MIN_PASSWORD_LENGTH = 8;

export const ROLE_NAMES: Record<Role, Words> = {
  traveller: msg('Traveller'),
  local_expert: msg('Local expert'),
  medical_expert: msg('Medical expert'),
  operator: msg('Assistance operator'),
  editor: msg('Content editor'),
};

/** Stands in for a deleted account in what outlives it. */
// untranslated: the API gives this name, and `shownName` puts it into the reader's language
export const DELETED_USER = { id: 'deleted', displayName: 'Deleted user' } as const;

/** Nobody can take the name of a deleted account, so it is safe to go by. */
export const shownName = (name: string): string => (name === DELETED_USER.displayName ? t('Deleted user') : name);

export const SUSPENSION_NOTE = msg(
  'Your account is suspended from posting and local advice. Medical, roadside and emergency help still work.',
);

export const Email = z
  .string({ error: msg('Enter your e-mail address.') })
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, { error: msg('Enter an e-mail address such as name@example.org.') });
export const NewPassword = z
  .string({ error: msg('Choose a password.') })
  .max(256, { error: tooLong(256) })
  .refine((text) => !fitsLength(text, MIN_PASSWORD_LENGTH - 1), {
    error: msg('Use at least {count, plural, one {# character} other {# characters}}.', { count: MIN_PASSWORD_LENGTH }),
  });
const CurrentPassword = z
  .string({ error: msg('Enter your password.') })
  .min(1, { error: msg('Enter your password.') })
  .max(256);

/** Ignores case, accents, punctuation and spacing, and knows the Cyrillic letters and the digits that pass for these. */
const LIKE_DELETED_USER = /^[dԁ][eе][l1iӏ][eе][tт][eе][dԁ]u[sѕ][eе]r$/;
const looksDeleted = (name: string): boolean =>
  LIKE_DELETED_USER.test(fold(withoutInvisibles(name)).replace(/[ \p{M}]/gu, ''));

/** One line, without the controls that would turn the text around it backwards. */
export const DisplayName = requiredText(60, msg('Enter the name that others will see.'))
  .overwrite((name) =>
    name
      .replace(/[\u202A-\u202E\u2066-\u2069]/g, '')
      .replace(/\s+/g, ' ')
      .trim(),
  )
  .refine((name) => !looksDeleted(name), { error: msg('That name stands for deleted accounts. Choose another.') });

/** Shows that the caller owns the account. With Firebase it is empty, and the token must come from a fresh sign-in. */
export const Proof = z.object({ password: CurrentPassword.optional() });
export type Proof = z.infer<typeof Proof>;

export const LanguageCode = z.enum(LANGUAGE_CODES);

export const User = z.object({
  id: Id,
  email: z.string(),
  displayName: z.string(),
  role: Role,
  admin: z.boolean(),
  /** The region being browsed. */
  regionId: Id.nullable(),
  /** Where a member of staff works. Only an administrator sets it. */
  dutyRegionId: Id.nullable(),
  available: z.boolean(),
  /** Set while an editor has suspended the account. */
  suspensionReason: z.string().nullable(),
  /** What notifications and e-mail are written in. Null until one of the user's devices has said. */
  language: LanguageCode.nullable().default(null),
  /** A chosen language holds on every device. Otherwise each follows its own, and `language` is that of the last one used. */
  languageChosen: z.boolean().default(false),
  createdAt: Timestamp,
});
export type User = z.infer<typeof User>;

export const SignedIn = z.object({ token: z.string(), refreshToken: z.string(), user: User });
export type SignedIn = z.infer<typeof SignedIn>;
const RefreshToken = textUpTo(400);
const AccessToken = z.string().max(8000);
/** What follows the `#` of a link. */
export const LinkToken = z.string().max(1000);
const deviceKey = z.string().min(20).max(128).optional().meta({
  description: 'A random secret that the device keeps. Once it has signed in, the guesses of others cannot lock it out',
});

export function isStaff(user: Pick<User, 'role'>): boolean {
  return user.role !== 'traveller';
}

export function emailTaken(): Problem {
  return fieldProblem(409, 'email_taken', 'email', msg('There is already an account with this address.'));
}

export function wrongCredentials(): Problem {
  return fieldProblem(401, 'wrong_password', 'password', msg('The e-mail address or password is wrong.'));
}

export function notCurrentPassword(field: string): Problem {
  return fieldProblem(403, 'wrong_password', field, msg('That is not your current password.'));
}

export function linkExpired(): Problem {
  return new Problem(400, 'link_expired', msg('This link has expired or was used. Ask for a new one.'));
}

export function signInUnreachable(): Problem {
  return new Problem(503, 'sign_in_unreachable', msg("Can't reach sign-in, try again"));
}

export const accountChanged = eventKind('account', User);
/** Somebody whom this user may have on screen has a new name. */
export const nameChanged = eventKind('name', z.null());

export const accountApi = {
  signUp: endpoint({
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create a traveller’s account, accepting the terms',
    access: 'public',
    body: z.object({ email: Email, password: NewPassword, displayName: DisplayName, deviceKey }),
    reply: SignedIn,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in with an e-mail address and password',
    access: 'public',
    body: z.object({ email: Email, password: CurrentPassword, deviceKey }),
    reply: SignedIn,
  }),
  enter: endpoint({
    method: 'POST',
    path: '/auth/enter',
    summary: 'Get the account of a Firebase ID token, creating a traveller’s the first time',
    access: 'public',
    body: z.object({
      token: AccessToken,
      displayName: DisplayName.optional(),
      replaces: AccessToken.optional().meta({ description: 'A token of this device’s earlier sign-in, which ends' }),
    }),
    reply: User,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair of tokens',
    access: 'public',
    body: z.object({ refreshToken: RefreshToken, deviceKey }),
    reply: SignedIn,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the session of a refresh token or of an access token, which may have expired',
    access: 'public',
    body: z
      .object({ refreshToken: RefreshToken, token: AccessToken })
      .partial()
      .refine((body) => body.refreshToken !== undefined || body.token !== undefined, {
        path: ['token'],
        error: msg('Give a token or a refresh token.'),
      }),
    reply: NoReply,
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/auth/change-password',
    summary: 'Change the password and sign out everywhere else',
    access: 'user',
    body: z.object({ currentPassword: CurrentPassword, password: NewPassword, deviceKey }),
    reply: SignedIn,
  }),
  requestReset: endpoint({
    method: 'POST',
    path: '/auth/request-reset',
    summary: 'E-mail a reset link, if the address has an account',
    access: 'public',
    body: z.object({ email: Email }),
    reply: NoReply,
  }),
  checkReset: endpoint({
    method: 'POST',
    path: '/auth/check-reset',
    summary: 'Tell whose password a reset link would set, if it still works',
    access: 'public',
    body: z.object({ token: LinkToken }),
    reply: User.pick({ email: true }),
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a new password with the token of a reset link',
    access: 'public',
    body: z.object({ token: LinkToken, password: NewPassword, deviceKey }),
    reply: SignedIn,
  }),
  getMe: endpoint({ method: 'GET', path: '/me', summary: 'Read one’s own account', access: 'user', reply: User }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change one’s name, region, availability or language',
    access: 'user',
    body: z
      .object({
        displayName: DisplayName,
        regionId: Id,
        available: z.boolean(),
        language: LanguageCode.nullable(),
        languageChosen: z
          .boolean()
          .meta({ description: 'False if `language` is only the device’s. Left out, a language counts as chosen' }),
      })
      .partial(),
    reply: User,
  }),
};
