import type { ReactNode } from 'react';
import { type AssistRequest, isLive } from '../../../../contract/assist.ts';
import { Badge } from '../../../ui/feedback/Notice.tsx';
import { Row } from '../../../ui/layout/List.tsx';
import { STATUSES, TYPES } from '../words.ts';

export function RequestRow({ request, detail }: { request: AssistRequest; detail: string }): ReactNode {
  const type = TYPES[request.type];
  const status = STATUSES[request.status];
  return (
    <Row
      to={`/assist/${request.id}`}
      icon={type.icon}
      tone={isLive(request) ? type.tone : 'plain'}
      title={type.label()}
      detail={detail}
      end={<Badge tone={status.tone}>{status.label()}</Badge>}
    />
  );
}
