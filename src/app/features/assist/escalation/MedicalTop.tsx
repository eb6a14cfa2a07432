import { lazy, type ReactNode, Suspense, useState } from 'react';
import { type Escalation, escalationApi } from '../../../../contract/assist/escalation.ts';
import { type Conversation, messageAdded } from '../../../../contract/chat.ts';
import { sentenceGap } from '../../../../contract/language/sentences.ts';
import { t } from '../../../../contract/language/words.ts';
import { Boundary } from '../../../runtime/Boundary.tsx';
import { useEvent, useSession, useUser } from '../../../runtime/context.ts';
import { useApi } from '../../../runtime/queries.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Confirm } from '../../../ui/layout/Sheet.tsx';
import { EmergencyNumbers } from '../../emergency/index.ts';
import { Coordinates } from '../Coordinates.tsx';
import { describeFollower } from '../words.ts';
import { Whereabouts } from './EscalationList.tsx';

// The call buttons must not wait for the form's code.
const CallbackNumber = lazy(() => import('./CallbackNumber.tsx'));

function CallCard({ escalation }: { escalation: Escalation }): ReactNode {
  const { position } = escalation;
  return (
    <div className="assist-alarm assist-band stack">
      <h2 role="alert">{t('Call emergency services now')}</h2>
      <EmergencyNumbers />
      {position && (
        <Coordinates
          of={position}
          note={position.isExact ? t('The position that you shared, to read out') : t('Only roughly where you are')}
        />
      )}
      <Boundary>
        <Suspense>
          <CallbackNumber escalation={escalation} />
        </Suspense>
      </Boundary>
      <p className="soft">
        {t(
          'Your expert asks you to call. This app has not called an ambulance. Our operators can see your name and a position that you share here.',
        )}
      </p>
    </div>
  );
}

function Escalated({ escalation }: { escalation: Escalation }): ReactNode {
  const follower = describeFollower(escalation);
  const operators = escalation.isAnyoneOnDuty ? t('The operators have been alerted.') : t('No operator is on duty.');
  return (
    <div className="assist-alarm assist-band stack">
      <p role="status">
        <strong>{t('Escalated.')}</strong>
        {sentenceGap()}
        {t('The traveller is told to call.')}
        {sentenceGap()}
        {follower ? t('{statement}. [ends a statement with a full stop]', { statement: follower }) : operators}
      </p>
      <Whereabouts escalation={escalation} />
    </div>
  );
}

export function MedicalTop({ conversation: { id, travellerId, status } }: { conversation: Conversation }): ReactNode {
  const { api } = useSession();
  const isTraveller = useUser().id === travellerId;
  // An expert may lose the chat, and must not be left with the traveller's position.
  const save = isTraveller ? 'private' : undefined;
  const { data, retry } = useApi(escalationApi.get, { params: { id } }, { live: true, save });
  const [isAsking, setIsAsking] = useState(false);
  const escalation = data?.escalation;
  useEvent(
    messageAdded,
    ({ conversationId, kind }) => conversationId === id && kind === 'location' && escalation && retry(),
  );

  if (escalation) return isTraveller ? <CallCard escalation={escalation} /> : <Escalated escalation={escalation} />;
  if (isTraveller || status !== 'active') return null;
  return (
    <div className="assist-bar">
      <p className="soft">{t('Is a life at risk?')}</p>
      <Button look="emergency" small onClick={() => setIsAsking(true)}>
        {t('Escalate')}
      </Button>
      <Confirm
        title={t('Escalate this chat?')}
        action={t('Escalate now')}
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onConfirm={() => api(escalationApi.escalate, { params: { id } }).then(retry)}
      >
        {t(
          'The traveller is told to call emergency services, and the operators are alerted. It does not call an ambulance.',
        )}
      </Confirm>
    </div>
  );
}
