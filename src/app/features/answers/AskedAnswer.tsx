import { chatbubbleEllipsesOutline, close, locateOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { hasDanger } from '../../../contract/answers/danger.ts';
import { useAction } from '../../runtime/action.ts';
import { usePosition } from '../../runtime/position.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { Failure } from '../../ui/Notice.tsx';
import { useAskLocal } from '../chat/index.ts';
import { useRegionId } from '../regions/index.ts';
import { AnswerCard } from './AnswerCard.tsx';
import { useAnswer } from './answering.ts';
import { Danger } from './Danger.tsx';

export default function AskedAnswer({ q, onDismiss }: { q: string; onDismiss(): void }): ReactNode {
  const regionId = useRegionId();
  const answer = useAnswer(regionId, q);
  const askLocal = useAskLocal();
  const { fix, locate } = usePosition(Number.POSITIVE_INFINITY, false);
  const locating = useAction(locate);
  if (q === '') return null;
  const lacksPosition =
    !fix && answer.data?.measuredFrom === 'the centre' && answer.data.items.some(({ kind }) => kind === 'listing');
  return (
    <>
      {hasDanger(q) && <Danger />}
      <AnswerCard
        answer={answer}
        regionId={regionId}
        action={<IconButton icon={close} label="Dismiss the answer" onClick={onDismiss} />}
      >
        <Failure error={askLocal.error ?? locating.error} />
        <div className="answer-actions">
          {lacksPosition && (
            <Button look="outline" small icon={locateOutline} busy={locating.isBusy} onClick={locating.run}>
              Near me
            </Button>
          )}
          <Button
            small
            icon={chatbubbleEllipsesOutline}
            busy={askLocal.isBusy}
            onClick={() => askLocal.run({ text: q })}
          >
            Ask a local
          </Button>
        </div>
      </AnswerCard>
    </>
  );
}
