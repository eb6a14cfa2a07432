import { IonApp, IonRouterOutlet } from '@ionic/react';
import { IonReactRouter } from '@ionic/react-router';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Navigate, Route } from 'react-router-dom';
import { type AppServices, ServicesContext, SessionContext, useStore, useUser } from '../runtime/context.ts';
import { Navigation } from '../runtime/navigation.tsx';
import { FeaturesContext, Slot } from '../runtime/slots.tsx';
import { features } from './features.ts';
import { newcomerScreens, type signedInScreens, signedOutScreens, toRoute } from './routes.tsx';
import { Tabs } from './Tabs.tsx';

/** Offers only these screens, and sends every other address to `home`. */
function Gate({ screens, home }: { screens: typeof signedInScreens; home: string }): ReactNode {
  return (
    <IonReactRouter>
      <Navigation>
        <IonRouterOutlet>
          {screens.map(toRoute)}
          <Route path="*" element={<Navigate to={home} replace />} />
        </IonRouterOutlet>
      </Navigation>
    </IonReactRouter>
  );
}

function SignedIn(): ReactNode {
  if (useUser().regionId === null) return <Gate screens={newcomerScreens} home="/first-region" />;
  return (
    <IonReactRouter>
      <Navigation>
        <Tabs />
        <Slot name="background" />
      </Navigation>
    </IonReactRouter>
  );
}

export function App({ services }: { services: AppServices }): ReactNode {
  const session = useStore(services.sessions.current);
  return (
    <ServicesContext value={services}>
      <FeaturesContext value={features}>
        <IonApp>
          {session ? (
            <SessionContext key={session.user.get().id} value={session}>
              <QueryClientProvider client={session.queries}>
                <SignedIn />
              </QueryClientProvider>
            </SessionContext>
          ) : (
            <Gate screens={signedOutScreens} home="/sign-in" />
          )}
        </IonApp>
      </FeaturesContext>
    </ServicesContext>
  );
}
