import { shareOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import * as z from 'zod';
import {
  describePost,
  INVITATION_DAYS,
  type IssuedInvitation,
  invitationsApi,
  NewInvitation,
} from '../../../contract/account/invitations.ts';
import { useAction } from '../../runtime/action.ts';
import { useSession } from '../../runtime/context.ts';
import { refetch } from '../../runtime/queries.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { Field, Form, TextField, useCheckedForm } from '../../ui/forms/Form.tsx';
import { useRegionId } from '../regions/index.ts';
import { type Appointment, RoleFields } from './RoleFields.tsx';

const Note = z.object({ note: NewInvitation.shape.note });

function SendLink({ invitation }: { invitation: IssuedInvitation }): ReactNode {
  const { device } = useSession();
  const { url } = invitation;
  const share = useAction(async () => {
    if ((await device.share({ title: describePost(invitation), url })) === 'copied') showToast('Link copied');
  });
  return (
    <>
      <p>
        <strong>{describePost(invitation)}</strong>
        <br />
        Whoever uses this link first gets the role, so send it to that person alone.
      </p>
      <Field label="Invitation link" hint={`It works for ${INVITATION_DAYS} days, and is shown only now.`}>
        {(control) => <textarea {...control} readOnly rows={2} value={url} onFocus={({ target }) => target.select()} />}
      </Field>
      <Failure error={share.error} />
      <Button icon={shareOutline} onClick={share.run}>
        Share the link
      </Button>
    </>
  );
}

export function InviteForm(): ReactNode {
  const session = useSession();
  const [appointment, setAppointment] = useState<Appointment>({
    role: 'local_expert',
    dutyRegionId: useRegionId(),
    admin: false,
  });
  const [issued, setIssued] = useState<IssuedInvitation>();
  const form = useCheckedForm(Note, { note: '' }, async ({ note }) => {
    setIssued(await session.api(invitationsApi.issue, { body: { ...appointment, note } }));
    await refetch(session, invitationsApi.list);
  });
  if (issued) return <SendLink invitation={issued} />;
  return (
    <Form form={form}>
      <TextField form={form} name="note" label="Who it is for" hint="Optional. Only administrators see this." />
      <RoleFields appointment={appointment} onChange={setAppointment} />
      <Button type="submit" busy={form.isBusy}>
        Make the link
      </Button>
    </Form>
  );
}
