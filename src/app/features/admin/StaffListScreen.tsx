import { groupBy } from 'es-toolkit';
import { personAddOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { ROLE_NAMES, type User } from '../../../contract/account.ts';
import { adminApi } from '../../../contract/admin.ts';
import { t } from '../../../contract/language/words.ts';
import { dutyChanged } from '../../../contract/staffing.ts';
import { useEvent } from '../../runtime/context.ts';
import { usePages } from '../../runtime/queries.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Badge } from '../../ui/feedback/Notice.tsx';
import { Loaded } from '../../ui/feedback/States.tsx';
import { List, Row, Section, ShowMore } from '../../ui/layout/List.tsx';
import { Sheet } from '../../ui/layout/Sheet.tsx';
import { useRegions } from '../regions/index.ts';
import { AdminScreen } from './AdminScreen.tsx';
import { InviteForm } from './InviteForm.tsx';
import { OpenInvitations } from './OpenInvitations.tsx';
import { RoleForm } from './RoleForm.tsx';

function StaffRow({ member, onClick }: { member: User; onClick(): void }): ReactNode {
  const { displayName, role, email, admin, available } = member;
  const badges = (admin || available) && (
    <>
      {available && <Badge tone="good">{t('On duty')}</Badge>}
      {admin && <Badge tone="info">{t('Administrator')}</Badge>}
    </>
  );
  return (
    <Row
      title={displayName}
      detail={
        <>
          {ROLE_NAMES[role]()} · <bdi dir="ltr">{email}</bdi>
        </>
      }
      end={badges}
      onClick={onClick}
    />
  );
}

export default function StaffListScreen(): ReactNode {
  const staff = usePages(adminApi.staff, {}, { live: true });
  useEvent(dutyChanged, staff.retry);
  const regions = useRegions().data;
  const [editing, setEditing] = useState<User | 'new'>();
  const onClose = (): void => setEditing(undefined);
  const footer = (
    <Button icon={personAddOutline} onClick={() => setEditing('new')}>
      {t('Invite staff')}
    </Button>
  );
  return (
    <AdminScreen title={t('Staff')} footer={footer}>
      <OpenInvitations />
      <Loaded from={staff}>
        {(members) =>
          Object.entries(groupBy(members, ({ dutyRegionId }) => dutyRegionId ?? '')).map(([regionId, some]) => (
            <Section key={regionId} title={regions?.find(({ id }) => id === regionId)?.name ?? t('No duty region')}>
              <List>
                {some.map((member) => (
                  <StaffRow key={member.id} member={member} onClick={() => setEditing(member)} />
                ))}
              </List>
            </Section>
          ))
        }
      </Loaded>
      <ShowMore of={staff} />
      <Sheet
        title={typeof editing === 'object' ? editing.displayName : t('Invite staff')}
        isOpen={editing !== undefined}
        onClose={onClose}
      >
        {typeof editing === 'object' ? <RoleForm member={editing} onDone={onClose} /> : <InviteForm />}
      </Sheet>
    </AdminScreen>
  );
}
