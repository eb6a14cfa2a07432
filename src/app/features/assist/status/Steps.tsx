import type { ReactNode } from 'react';
import { shownName } from '../../../../contract/account.ts';
import type { AssistRequest, AssistStatus } from '../../../../contract/assist.ts';
import { t } from '../../../../contract/language/words.ts';
import { useTimes } from '../../regions/index.ts';
import { OUTCOMES, STATUSES } from '../words.ts';

function stepsOf(request: AssistRequest): [AssistStatus, string | null][] {
  const { status, createdAt, acceptedAt, enRouteAt, endedAt } = request;
  const steps: [AssistStatus, string | null][] = [
    ['open', createdAt],
    ['accepted', acceptedAt],
    ['en_route', enRouteAt],
    [status === 'cancelled' ? status : 'resolved', endedAt],
  ];
  return endedAt ? steps.filter(([, at]) => at !== null) : steps;
}

export function Steps({ request }: { request: AssistRequest }): ReactNode {
  const times = useTimes(request.regionId);
  const details: Partial<Record<AssistStatus, string | null>> = {
    accepted: request.operatorName && shownName(request.operatorName),
    en_route: request.helperName,
    resolved: request.outcome && OUTCOMES[request.outcome](),
  };
  return (
    <ol className="card assist-steps" aria-label={t('Progress')}>
      {stepsOf(request).map(([status, at]) => (
        <li
          key={status}
          className={at ? 'assist-done' : ''}
          aria-current={status === request.status ? 'step' : undefined}
        >
          <span>
            <strong>{STATUSES[status].label()}</strong>
            {at && details[status] && (
              <span className="soft">
                <bdi>{details[status]}</bdi>
              </span>
            )}
          </span>
          {at && (
            <time className="soft" dateTime={at}>
              {times.moment(at)}
            </time>
          )}
        </li>
      ))}
    </ol>
  );
}
