import { IonIcon } from '@ionic/react';
import type { ReactNode } from 'react';

/** Decoration: the text or label beside it carries the meaning. */
export function Icon({ icon }: { icon: string }): ReactNode {
  return <IonIcon icon={icon} aria-hidden="true" />;
}
