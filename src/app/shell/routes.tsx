import { memoize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Route } from 'react-router-dom';
import { isLazy, Translated } from '../runtime/language/Translated.tsx';
import { features } from './features.ts';
import { Page } from './Page.tsx';

const screens = features.flatMap((feature) => feature.screens ?? []);

function screensFor(audience: (typeof screens)[number]['for']): typeof screens {
  return screens.filter((screen) => screen.for === audience || screen.for === 'anyone');
}

export const signedInScreens = screensFor(undefined);
export const signedOutScreens = screensFor('signedOut');
export const newcomerScreens = screensFor('newcomer');

/** The same element each time, or every open screen would be drawn again at each move. */
export const toRoute = memoize(({ path, Screen }: (typeof screens)[number]): ReactNode => {
  const page = (
    <Page path={path}>
      {isLazy(Screen) ? (
        <Translated>
          <Screen />
        </Translated>
      ) : (
        <Screen />
      )}
    </Page>
  );
  return <Route key={path} path={path} element={page} />;
});
