import { IonIcon } from '@ionic/react';
import { memo, type ReactNode } from 'react';

/** Decoration: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({ icon }: { icon: string }): ReactNode {
  return <IonIcon icon={icon} aria-hidden="true" />;
});
