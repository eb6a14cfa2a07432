import { carOutline, chatbubbleEllipsesOutline, close, locateOutline } from 'ionicons/icons';
import { type ReactNode, useMemo, useState } from 'react';
import { hasDanger } from '../../../contract/answers/danger.ts';
import { msg, t } from '../../../contract/language/words.ts';
import { useAction } from '../../runtime/action.ts';
import { usePosition } from '../../runtime/position.ts';
import { Button, IconButton } from '../../ui/controls/Button.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { useAskExpert } from '../chat/index.ts';
import { useRegionId } from '../regions/index.ts';
import { AnswerCard } from './AnswerCard.tsx';
import { useAnswering } from './answering.ts';
import { HelpOffer } from './HelpOffer.tsx';

/** The medical chat's button is in the offer of help. */
const CHAT_BUTTONS = {
  local: { label: msg('Ask a local'), icon: chatbubbleEllipsesOutline },
  roadside: { label: msg('Open a roadside chat'), icon: carOutline },
  medical: undefined,
};

export default function AskedAnswer({ q, onDismiss }: { q: string; onDismiss(): void }): ReactNode {
  const regionId = useRegionId();
  const { data: ask, needsHelp, ...fetched } = useAnswering(regionId);
  const [calmedQ, setCalmedQ] = useState<string>();
  const isFalseAlarm = calmedQ === q;
  const data = useMemo(() => (q ? ask?.({ q, isFalseAlarm }) : undefined), [ask, q, isFalseAlarm]);
  const chat = data?.suggestedChat ?? 'local';
  const askExpert = useAskExpert(chat);
  const { fix, locate } = usePosition(Number.POSITIVE_INFINITY, false);
  const locating = useAction(locate);
  if (q === '') return null;

  const isUrgent = hasDanger(q) && !isFalseAlarm;
  const lacksPosition =
    !fix && data?.measuredFrom === 'the centre' && data.items.some(({ kind }) => kind === 'listing');
  const chatButton = CHAT_BUTTONS[chat];
  return (
    <>
      {(isUrgent || (data?.offerHelp ?? (isFalseAlarm || needsHelp(q)))) && (
        <HelpOffer isUrgent={isUrgent} text={q}>
          {isUrgent && (
            <Button look="quiet" small onClick={() => setCalmedQ(q)}>
              {t('It’s not an emergency')}
            </Button>
          )}
        </HelpOffer>
      )}
      {/* "Nothing found" under an alarm would only distract. */}
      {(!isUrgent || Boolean(data?.items.length)) && (
        <AnswerCard
          answer={{ ...fetched, data }}
          regionId={regionId}
          action={<IconButton icon={close} label={t('Dismiss the answer')} onClick={onDismiss} />}
        >
          <Failure error={askExpert.error ?? locating.error} />
          <div className="answer-actions">
            {lacksPosition && (
              <Button look="outline" small icon={locateOutline} busy={locating.isBusy} onClick={locating.run}>
                {t('Near me')}
              </Button>
            )}
            {chatButton && (
              <Button small icon={chatButton.icon} busy={askExpert.isBusy} onClick={() => askExpert.run({ text: q })}>
                {chatButton.label()}
              </Button>
            )}
          </div>
        </AnswerCard>
      )}
    </>
  );
}
