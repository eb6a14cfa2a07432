import { arrowUndoOutline, timeOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { type AssistRequest, estimateEndsAt } from '../../../../contract/assist.ts';
import { type ReturnReason, WAITING_NOTICE_MS } from '../../../../contract/chat.ts';
import { sentenceGap } from '../../../../contract/language/sentences.ts';
import type { Words } from '../../../../contract/language/words.ts';
import { msg, t } from '../../../../contract/language/words.ts';
import { useAction } from '../../../runtime/action.ts';
import { useEngine } from '../../../runtime/context.ts';
import { useNow } from '../../../runtime/now.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Failure, Notice } from '../../../ui/feedback/Notice.tsx';
import { Card } from '../../../ui/layout/List.tsx';
import { createRequests } from '../queries.ts';

const RETURNED: Record<ReturnReason, Words> = {
  silent: msg('Your operator stopped answering.'),
  left: msg('Your operator had to leave.'),
  handed_back: msg('Your operator has passed your request on.'),
};

interface Props {
  request: AssistRequest;
}

function useIsLate(request: AssistRequest): boolean {
  const now = useNow(5000);
  return request.status === 'en_route' && estimateEndsAt(request) <= now;
}

export function Unaccepted({ request: { createdAt, isAnyoneOnDuty, returnReason } }: Props): ReactNode {
  const isOverdue = useNow(1000) - Date.parse(createdAt) >= WAITING_NOTICE_MS && !returnReason;
  if (isAnyoneOnDuty && !isOverdue) return null;
  return (
    <Notice tone="caution" icon={timeOutline} role="alert">
      <strong>
        {isOverdue && t('Nobody has accepted your request yet.') + sentenceGap()}
        {!isAnyoneOnDuty && t('No operator is on duty right now.') + sentenceGap()}
      </strong>
      {t('It stays in the queue. If you are in danger, call the emergency number.')}
    </Notice>
  );
}

export function Returned({ reason }: { reason: ReturnReason }): ReactNode {
  return (
    <Notice tone="caution" icon={arrowUndoOutline} role="alert">
      <strong>{RETURNED[reason]()}</strong>
      {sentenceGap()}
      {t('Your request is back in the queue, and the old arrival code no longer counts.')}
    </Notice>
  );
}

export function SilentOperator(): ReactNode {
  return (
    <Notice tone="caution" icon={timeOutline} role="alert">
      <strong>{t('Your operator has not answered.')}</strong>
      {sentenceGap()}
      {t('We are looking for a colleague to take over. If you are in danger, call the emergency number.')}
    </Notice>
  );
}

export function ArrivalQuestion({ request }: Props): ReactNode {
  const { id, hasArrived } = request;
  const requests = useEngine(createRequests);
  const report = useAction((answer: boolean) => requests.reportArrival(id, answer));
  const isLate = useIsLate(request);
  if (hasArrived && request.status === 'en_route') {
    return (
      <>
        <Failure error={report.error} />
        <Button look="quiet" busy={report.isBusy} onClick={() => report.run(false)}>
          {t('They are not here after all')}
        </Button>
      </>
    );
  }
  if (!isLate) return null;
  return (
    <Card>
      <h2>{t('Has help arrived?')}</h2>
      {hasArrived === false && <p role="status">{t('We have asked your operator for news.')}</p>}
      <Failure error={report.error} />
      <div className="assist-pair">
        <Button look="outline" small disabled={report.isBusy} onClick={() => report.run(true)}>
          {t('Yes, they are here')}
        </Button>
        {hasArrived === null && (
          <Button look="outline" small disabled={report.isBusy} onClick={() => report.run(false)}>
            {t('Not yet')}
          </Button>
        )}
      </div>
    </Card>
  );
}

/** What the operator owes the traveller now, if anything. */
export function Owed({ request }: Props): ReactNode {
  const { hasArrived, isOverdue } = request;
  const isLate = useIsLate(request);
  const owed =
    (hasArrived === false && t('The traveller says that nobody has come. Give a new estimate.')) ||
    (isLate && !hasArrived && t('Has help arrived? Give a new estimate, or resolve the request.')) ||
    (isOverdue && t('The traveller is waiting for news. Update the request or write to them.'));
  return (
    owed && (
      <Notice tone="caution" icon={timeOutline} role="alert">
        {owed} {isOverdue && t('Until then a colleague may take it over.')}
      </Notice>
    )
  );
}
