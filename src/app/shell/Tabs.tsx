import { IonLabel, IonRouterOutlet, IonTabBar, IonTabButton, IonTabs } from '@ionic/react';
import {
  briefcaseOutline,
  chatbubblesOutline,
  compassOutline,
  imagesOutline,
  mapOutline,
  personOutline,
} from 'ionicons/icons';
import type { ReactNode } from 'react';
import { matchPath, Navigate, Route, useLocation } from 'react-router-dom';
import { isStaff } from '../../contract/account.ts';
import { msg } from '../../contract/language/words.ts';
import { TabBadge } from '../features/chat/index.ts';
import { Boundary } from '../runtime/Boundary.tsx';
import { useUser } from '../runtime/context.ts';
import { Icon } from '../ui/controls/Icon.tsx';
import { signedInScreens, toRoute } from './routes.tsx';
import './Tabs.css';

const ASK = { name: 'ask', label: msg('Ask [a tab, keep it short]'), icon: chatbubblesOutline };
const STAFF = { name: 'staff', label: msg('Staff [a tab, keep it short]'), icon: briefcaseOutline };
const OTHER_TABS = [
  { name: 'explore', label: msg('Explore [a tab, keep it short]'), icon: compassOutline },
  { name: 'map', label: msg('Map'), icon: mapOutline },
  { name: 'feed', label: msg('Feed [a tab, keep it short]'), icon: imagesOutline },
  { name: 'profile', label: msg('Profile'), icon: personOutline },
];

export function Tabs(): ReactNode {
  const [home, foreign] = isStaff(useUser()) ? [STAFF, ASK] : [ASK, STAFF];
  const { pathname } = useLocation();
  const hidesTabs = signedInScreens.some((screen) => screen.hidesTabs && matchPath(screen.path, pathname));
  return (
    <IonTabs key={home.name} className={hidesTabs ? 'tabs-hidden' : 'tabs-shown'}>
      <IonRouterOutlet>
        {signedInScreens.filter(({ path }) => path !== `/${foreign.name}`).map(toRoute)}
        <Route path="*" element={<Navigate to={`/${home.name}`} replace />} />
      </IonRouterOutlet>
      <IonTabBar slot="bottom">
        {[home, ...OTHER_TABS].map((tab) => (
          <IonTabButton key={tab.name} tab={tab.name} href={`/${tab.name}`}>
            <Icon icon={tab.icon} />
            <IonLabel>{tab.label()}</IonLabel>
            {tab === home && (
              <Boundary>
                <TabBadge />
              </Boundary>
            )}
          </IonTabButton>
        ))}
      </IonTabBar>
    </IonTabs>
  );
}
