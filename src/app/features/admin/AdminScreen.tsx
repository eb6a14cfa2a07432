import { lockClosedOutline } from 'ionicons/icons';
import type { ComponentProps, ReactNode } from 'react';
import { useUser } from '../../runtime/context.ts';
import { Screen } from '../../ui/Screen.tsx';
import { Empty } from '../../ui/States.tsx';
import './admin.css';

/** Empties the moment that its reader stops being an administrator. */
export function AdminScreen({ back = '/admin', ...screen }: ComponentProps<typeof Screen>): ReactNode {
  if (useUser().admin) return <Screen back={back} {...screen} />;
  return (
    <Screen title="Administration" back="/">
      <Empty icon={lockClosedOutline} title="For administrators only">
        An administrator can give your account access.
      </Empty>
    </Screen>
  );
}
