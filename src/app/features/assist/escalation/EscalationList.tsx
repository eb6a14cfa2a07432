import { callOutline, navigateOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { shownName } from '../../../../contract/account.ts';
import { type Escalation, escalationApi } from '../../../../contract/assist/escalation.ts';
import { t } from '../../../../contract/language/words.ts';
import { POLL_INTERVAL_MS } from '../../../../contract/realtime.ts';
import { useAction } from '../../../runtime/action.ts';
import { useServices, useSession, useUser } from '../../../runtime/context.ts';
import { PART, withPart } from '../../../runtime/language/with-part.tsx';
import { useApi } from '../../../runtime/queries.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Failure } from '../../../ui/feedback/Notice.tsx';
import { Section } from '../../../ui/layout/List.tsx';
import { EmergencyNumbers } from '../../emergency/index.ts';
import { useTimes } from '../../regions/index.ts';
import { ChatButton } from '../ChatButton.tsx';
import { Coordinates } from '../Coordinates.tsx';
import { describeFollower } from '../words.ts';

/** Where the traveller is and the numbers to call there, for the expert and the operators. */
export function Whereabouts({ escalation: { position, regionId } }: { escalation: Escalation }): ReactNode {
  const { device } = useServices();
  const times = useTimes(regionId);
  return (
    <>
      {position ? (
        <div className="assist-spread">
          <Coordinates
            of={position}
            note={
              position.isExact
                ? t('Shared at {time}', { time: times.moment(position.sharedAt) })
                : t('Not exact. Shared at {time}', { time: times.moment(position.sharedAt) })
            }
          />
          <Button look="quiet" small icon={navigateOutline} onClick={() => device.openDirections(position)}>
            {t('Directions')}
          </Button>
        </div>
      ) : (
        <p className="soft">{t('The traveller has not shared a position.')}</p>
      )}
      <EmergencyNumbers of={{ regionId, position: position ?? undefined }} />
    </>
  );
}

function Reach({ escalation: { conversationId, phone } }: { escalation: Escalation }): ReactNode {
  return (
    <>
      <div className="assist-tools">
        {phone && (
          <Button look="outline" small icon={callOutline} href={`tel:${phone}`}>
            {t('Call back')}
          </Button>
        )}
        <ChatButton of={escalationApi.chat} id={conversationId} small>
          {t('Chat with them')}
        </ChatButton>
      </div>
      <p className="soft">{phone ? t('Their number is {phone}.', { phone }) : t('They have given no number yet.')}</p>
    </>
  );
}

function Alert({ escalation, onChange }: { escalation: Escalation; onChange(): void }): ReactNode {
  const { conversationId: id, travellerName, expertName, operatorId } = escalation;
  const { api } = useSession();
  const isMine = useUser().id === operatorId;
  const at = useTimes(escalation.regionId).moment(escalation.escalatedAt);
  const followUp = useAction(() =>
    api(operatorId ? escalationApi.takeOver : escalationApi.followUp, { params: { id } }).finally(onChange),
  );
  const follower = isMine ? t('You are following up') : describeFollower(escalation);
  return (
    <details
      className={operatorId ? 'card assist-alert' : 'assist-alarm assist-alert'}
      open={!operatorId || isMine || undefined}
    >
      <summary>
        {withPart(
          t('{name} was told to call emergency services', { name: PART }),
          <strong dir="auto">{shownName(travellerName)}</strong>,
        )}
        <span className="soft">{[expertName && shownName(expertName), at, follower].filter(Boolean).join(' · ')}</span>
      </summary>
      <div className="stack">
        {isMine && <Reach escalation={escalation} />}
        <Whereabouts escalation={escalation} />
        <Failure error={followUp.error} />
        {!isMine && (
          <Button look={operatorId ? 'outline' : 'main'} busy={followUp.isBusy} onClick={followUp.run}>
            {operatorId ? t('Take over') : t('I’ll follow up')}
          </Button>
        )}
      </div>
    </details>
  );
}

export function EscalationList(): ReactNode {
  const { data, retry } = useApi(escalationApi.list, {}, { live: true });
  const hasAny = Boolean(data?.items.length);
  const refresh = useEffectEvent(retry);
  // Operators get no event from inside a medical chat, where a position may be shared later.
  useEffect(() => {
    const timer = hasAny ? setInterval(() => refresh(), POLL_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [hasAny]);
  if (!hasAny) return null;
  return (
    <Section title={t('Medical escalations')}>
      {data?.items.map((escalation) => (
        <Alert key={escalation.conversationId} escalation={escalation} onChange={retry} />
      ))}
    </Section>
  );
}
