import { cloudOfflineOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { shownName } from '../../../../contract/account.ts';
import { type AssistRequest, assistApi, canMove, isLive, isUrgent } from '../../../../contract/assist.ts';
import { t } from '../../../../contract/language/words.ts';
import { useEngine, useIsOnline } from '../../../runtime/context.ts';
import { PART, withPart } from '../../../runtime/language/with-part.tsx';
import { Button } from '../../../ui/controls/Button.tsx';
import { Notice } from '../../../ui/feedback/Notice.tsx';
import { Section } from '../../../ui/layout/List.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { Confirm } from '../../../ui/layout/Sheet.tsx';
import { EmergencyNumbers } from '../../emergency/index.ts';
import { ChatButton } from '../ChatButton.tsx';
import { CallFirst } from '../form/CallFirst.tsx';
import { ChangeDetails } from '../form/ChangeDetails.tsx';
import { createRequests } from '../queries.ts';
import { STATUSES, TYPES } from '../words.ts';
import { ArrivalQuestion, Returned, SilentOperator, Unaccepted } from './Delays.tsx';
import { ArrivalCode, Details, Estimate } from './Details.tsx';
import { Steps } from './Steps.tsx';

function Headline({ request }: { request: AssistRequest }): ReactNode {
  const { status, helperName, isLapsed, hasArrived } = request;
  const operatorName = shownName(request.operatorName ?? '');
  const headline = status === 'en_route' && hasArrived ? t('Help has arrived') : STATUSES[status].headline();
  return (
    <div className="panel tiled" role="status">
      <h2>{isLapsed ? t('This request has lapsed') : headline}</h2>
      {isLapsed && (
        <p>{t('No operator was handling it. If you still need help, send a new one or call the emergency number.')}</p>
      )}
      {status === 'open' && <p>{t('Keep your phone close. Wait away from the traffic.')}</p>}
      {status === 'accepted' && <p>{t('{operatorName} is arranging help and may call you.', { operatorName })}</p>}
      {status === 'en_route' && (
        <p>
          {withPart(
            t('Your helper is {name}.', { name: PART }),
            <strong dir="auto">{helperName || operatorName}</strong>,
          )}
        </p>
      )}
      {isLive(request) && !hasArrived && (status === 'en_route' || request.arrivesAt) && <Estimate request={request} />}
    </div>
  );
}

export function StatusView({ request }: { request: AssistRequest }): ReactNode {
  const { id, status, type, returnReason } = request;
  const requests = useEngine(createRequests);
  const isOnline = useIsOnline();
  const [isCancelling, setIsCancelling] = useState(false);
  const isHandled = isLive(request) && status !== 'open';

  const footer = canMove(status, 'cancelled') ? (
    <Button look="outline" onClick={() => setIsCancelling(true)}>
      {t('Cancel request')}
    </Button>
  ) : (
    isHandled && (
      <ChatButton of={assistApi.chat} id={id}>
        {t('Chat with the operator')}
      </ChatButton>
    )
  );
  return (
    <Screen title={t('Your request')} subtitle={TYPES[type].label()} back="/" footer={footer}>
      <div className="stack">
        {isLive(request) && isUrgent(type) && <CallFirst />}
        <Headline request={request} />
        {isLive(request) && !isOnline && (
          <Notice tone="caution" icon={cloudOfflineOutline}>
            {t('This is the last status that reached your phone. The operator can still call you.')}
          </Notice>
        )}
        {status === 'open' && returnReason && <Returned reason={returnReason} />}
        {isHandled && isOnline && request.isOverdue && <SilentOperator />}
        {isOnline && <ArrivalQuestion request={request} />}
        {status === 'open' && isOnline && <Unaccepted request={request} />}
        {isHandled && (
          <ArrivalCode code={request.arrivalCode}>
            {t('Your helper must say this code to you. Don’t show it, and don’t go with anyone who can’t say it.')}
          </ArrivalCode>
        )}
        <Steps request={request} />
      </div>
      {isLive(request) && !isUrgent(type) && <EmergencyNumbers />}
      <Section title={t('What you sent')} action={isLive(request) && <ChangeDetails request={request} />}>
        <Details request={request} />
      </Section>
      <Confirm
        title={t('Cancel this request?')}
        action={t('Yes, I need no help')}
        isOpen={isCancelling && isLive(request)}
        onClose={() => setIsCancelling(false)}
        onConfirm={() => requests.setStatus(id, { status: 'cancelled' })}
      >
        {t('Nobody will call or come. You can make a new request at any time.')}
      </Confirm>
    </Screen>
  );
}
