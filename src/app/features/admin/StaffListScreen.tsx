import { groupBy } from 'es-toolkit';
import { personAddOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import * as z from 'zod';
import { Email, ROLE_NAMES, type User } from '../../../contract/account.ts';
import { adminApi } from '../../../contract/admin.ts';
import { invalid } from '../../../contract/problem.ts';
import { dutyChanged } from '../../../contract/staffing.ts';
import { useEvent, useSession } from '../../runtime/context.ts';
import { usePages } from '../../runtime/queries.ts';
import { Button } from '../../ui/Button.tsx';
import { Form, TextField, useCheckedForm } from '../../ui/Form.tsx';
import { List, Row, Section, ShowMore } from '../../ui/List.tsx';
import { Badge } from '../../ui/Notice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Loaded } from '../../ui/States.tsx';
import { useRegions } from '../regions/index.ts';
import { AdminScreen } from './AdminScreen.tsx';
import { PostForm } from './PostForm.tsx';

const Lookup = z.object({ email: Email });

function FindAccount({ onFound }: { onFound(user: User): void }): ReactNode {
  const { api } = useSession();
  const form = useCheckedForm(Lookup, { email: '' }, async (query) => {
    const [found] = (await api(adminApi.staff, { query })).items;
    if (!found) throw invalid('email', 'No account has this address. Ask them to sign up first.');
    onFound(found);
  });
  return (
    <Form form={form}>
      <TextField
        form={form}
        name="email"
        label="E-mail"
        type="email"
        autoComplete="off"
        hint="The address that they signed up with."
      />
      <Button type="submit" busy={form.isBusy}>
        Find account
      </Button>
    </Form>
  );
}

function StaffRow({ member, onClick }: { member: User; onClick(): void }): ReactNode {
  const { displayName, role, email, admin, available } = member;
  const badges = (admin || available) && (
    <>
      {available && <Badge tone="good">On duty</Badge>}
      {admin && <Badge tone="info">Administrator</Badge>}
    </>
  );
  return <Row title={displayName} detail={`${ROLE_NAMES[role]} · ${email}`} end={badges} onClick={onClick} />;
}

export default function StaffListScreen(): ReactNode {
  const staff = usePages(adminApi.staff, {}, { live: true });
  useEvent(dutyChanged, staff.retry);
  const regions = useRegions().data;
  const [editing, setEditing] = useState<User | 'new'>();
  const onClose = (): void => setEditing(undefined);
  const footer = (
    <Button icon={personAddOutline} onClick={() => setEditing('new')}>
      Add staff
    </Button>
  );
  return (
    <AdminScreen title="Staff" footer={footer}>
      <Loaded from={staff}>
        {(members) =>
          Object.entries(groupBy(members, ({ dutyRegionId }) => dutyRegionId ?? '')).map(([regionId, some]) => (
            <Section key={regionId} title={regions?.find(({ id }) => id === regionId)?.name ?? 'No duty region'}>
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
        title={typeof editing === 'object' ? editing.displayName : 'Add staff'}
        isOpen={editing !== undefined}
        onClose={onClose}
      >
        {typeof editing === 'object' ? (
          <PostForm member={editing} onDone={onClose} />
        ) : (
          <FindAccount onFound={setEditing} />
        )}
      </Sheet>
    </AdminScreen>
  );
}
