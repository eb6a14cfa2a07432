import { lazy } from 'react';
import type { AppFeature } from '../../runtime/slots.tsx';
import { SignInScreen } from './SignInScreen.tsx';

export const account: AppFeature = {
  name: 'account',
  screens: [
    { path: '/sign-in', Screen: SignInScreen, for: 'signedOut' },
    { path: '/sign-up', Screen: lazy(() => import('./SignUpScreen.tsx')), for: 'signedOut' },
    { path: '/forgot-password', Screen: lazy(() => import('./ForgotPasswordScreen.tsx')), for: 'signedOut' },
    { path: '/reset-password', Screen: lazy(() => import('./ResetPasswordScreen.tsx')), for: 'anyone' },
    { path: '/invitation', Screen: lazy(() => import('./InvitationScreen.tsx')), for: 'anyone' },
    { path: '/profile', Screen: lazy(() => import('./ProfileScreen.tsx')) },
  ],
};
