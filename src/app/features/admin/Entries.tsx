import { sumBy } from 'es-toolkit';
import { moonOutline, optionsOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useUser } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Notice } from '../../ui/feedback/Notice.tsx';
import { Row } from '../../ui/layout/List.tsx';
import { isUncovered, useDuty } from './queries.ts';

export function AdminRow(): ReactNode {
  if (!useUser().admin) return null;
  return <Row icon={optionsOutline} title="Administration" detail="Regions, staff and reports" to="/admin" />;
}

export function UncoveredAlert(): ReactNode {
  const waiting = sumBy(useDuty().data?.filter(isUncovered) ?? [], (queue) => queue.waiting);
  if (waiting === 0) return null;
  const action = (
    <Button small look="quiet" to="/admin">
      See where
    </Button>
  );
  return (
    <Notice tone="caution" icon={moonOutline} action={action}>
      {waiting === 1 ? '1 chat is' : `${waiting} chats are`} waiting with nobody on duty.
    </Notice>
  );
}
