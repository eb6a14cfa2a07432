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
import { t } from '../../../contract/language/words.ts';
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
    if ((await device.share({ title: describePost(invitation), url })) === 'copied') showToast(t('Link copied'));
  });
  return (
    <>
      <p>
        <strong>{describePost(invitation)}</strong>
        <br />
        {t('Whoever uses this link first gets the role, so send it to that person alone.')}
      </p>
      <Field
        label={t('Invitation link')}
        hint={t('It works for {count, plural, one {# day} other {# days}}, and is shown only now.', {
          count: INVITATION_DAYS,
        })}
      >
        {(control) => (
          <textarea {...control} readOnly dir="ltr" rows={2} value={url} onFocus={({ target }) => target.select()} />
        )}
      </Field>
      <Failure error={share.error} />
      <Button icon={shareOutline} onClick={share.run}>
        {t('Share the link')}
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
      <TextField
        form={form}
        name="note"
        label={t('Who it is for')}
        hint={t('Optional. Only administrators see this.')}
      />
      <RoleFields appointment={appointment} onChange={setAppointment} />
      <Button type="submit" busy={form.isBusy}>
        {t('Make the link')}
      </Button>
    </Form>
  );
}
