import { checkmarkCircleOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { describePost, type InvitationOffer, invitationsApi } from '../../../contract/account/invitations.ts';
import { isStaff, type User } from '../../../contract/account.ts';
import { t } from '../../../contract/language/words.ts';
import { useAction } from '../../runtime/action.ts';
import { useOptionalSession, useServices, useSession, useUser } from '../../runtime/context.ts';
import { PART, withPart } from '../../runtime/language/with-part.tsx';
import { useNavigation } from '../../runtime/navigation.tsx';
import { Button } from '../../ui/controls/Button.tsx';
import { Failure, Notice } from '../../ui/feedback/Notice.tsx';
import { Empty } from '../../ui/feedback/States.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { LanguageButton } from '../language/index.ts';
import { SignInForm, SignUpForm } from './AccountForms.tsx';
import { CheckedLink } from './CheckedLink.tsx';
import { ConfirmSignOut } from './SignOut.tsx';

interface OfferProps {
  offer: InvitationOffer;
  token: string;
}

function Offer({ offer }: Pick<OfferProps, 'offer'>): ReactNode {
  return (
    <div className="panel tiled">
      <h2>{describePost(offer)}</h2>
      <p>{t('You are invited to join the team. This link works for one person.')}</p>
    </div>
  );
}

function JoinSignedOut({ offer, token }: OfferProps): ReactNode {
  const { api, identity, sessions } = useServices();
  const [isNew, setIsNew] = useState(true);
  // The screen is drawn again once the session begins, and then says how this went or offers another try.
  async function accept(user: User): Promise<void> {
    identity.resume(user.id);
    sessions.begin(await api(invitationsApi.accept, { body: { token } }).catch(() => user));
  }
  const AccountForm = isNew ? SignUpForm : SignInForm;
  return (
    <>
      <Offer offer={offer} />
      <AccountForm action={isNew ? t('Sign up and accept') : t('Sign in and accept')} onSignedIn={accept}>
        <Button look="outline" onClick={() => setIsNew(!isNew)}>
          {isNew ? t('I already have an account') : t('Create an account')}
        </Button>
      </AccountForm>
    </>
  );
}

function JoinSignedIn({ offer, token }: OfferProps): ReactNode {
  const { api, updateUser } = useSession();
  const user = useUser();
  const { home } = useNavigation();
  const [isAccepted, setIsAccepted] = useState(offer.isAccepted);
  const [isLeaving, setIsLeaving] = useState(false);
  const accept = useAction(async () => {
    updateUser(await api(invitationsApi.accept, { body: { token } }));
    setIsAccepted(true);
  });
  if (isAccepted) {
    return (
      <Empty
        icon={checkmarkCircleOutline}
        title={t('Welcome to the team')}
        action={<Button onClick={home}>{t('Continue')}</Button>}
      >
        {describePost(offer)}
      </Empty>
    );
  }
  const isMoving =
    isStaff(user) && isStaff(offer) && (user.role !== offer.role || user.dutyRegionId !== offer.dutyRegionId);
  return (
    <>
      <Offer offer={offer} />
      <p>{withPart(t('You are signed in as {email}.', { email: PART }), <strong dir="ltr">{user.email}</strong>)}</p>
      {isMoving && (
        <Notice tone="caution">
          {t('This takes the place of your present role. Your shift ends, and your open work goes back to the queue.')}
        </Notice>
      )}
      <Failure error={accept.error} />
      <Button busy={accept.isBusy} onClick={accept.run}>
        {t('Accept the invitation')}
      </Button>
      <Button look="quiet" onClick={() => setIsLeaving(true)}>
        {t('Use another account')}
      </Button>
      <ConfirmSignOut isOpen={isLeaving} onClose={() => setIsLeaving(false)} />
    </>
  );
}

export default function InvitationScreen(): ReactNode {
  const { api } = useServices();
  const { home } = useNavigation();
  const session = useOptionalSession();
  const Join = session ? JoinSignedIn : JoinSignedOut;
  const otherwise = (
    <Button look="outline" onClick={home}>
      {t('Open the app')}
    </Button>
  );
  return (
    <Screen title={t('Invitation')} actions={!session && <LanguageButton />} back="/">
      <CheckedLink check={(token) => api(invitationsApi.check, { body: { token } })} otherwise={otherwise}>
        {(offer, token) => <Join offer={offer} token={token} />}
      </CheckedLink>
    </Screen>
  );
}
