import { type ReactNode, useMemo } from 'react';
import { hasDanger } from '../../../contract/answers/danger.ts';
import { isPleasantry } from '../../../contract/answers/everyday.ts';
import { type Conversation, MAX_MESSAGE_LENGTH } from '../../../contract/chat.ts';
import { shorten } from '../../../contract/values/text.ts';
import { AnswerCard } from './AnswerCard.tsx';
import { useAnswering } from './answering.ts';
import { HelpOffer } from './HelpOffer.tsx';

/** More would push the question off a small screen. */
const MAX_ITEMS = 3;
const MAX_ITEMS_UNDER_HELP = 1;

/** Only the traveller sees it. It is no message, so the queue and the expert know nothing of it. */
export default function ChatAnswer({
  conversation: { regionId, category },
  texts,
}: {
  conversation: Conversation;
  texts: string[];
}): ReactNode {
  const { data: ask, needsHelp, ...fetched } = useAnswering(regionId);
  const said = texts.filter((text) => !isPleasantry(text));
  const q = said.at(-1);
  const data = useMemo(() => (q ? ask?.({ q, category }) : undefined), [ask, q, category]);
  if (!q) return null;
  const isUrgent = said.some(hasDanger);
  const offersHelp = isUrgent || said.some(needsHelp);
  // The chat is itself the way on, so under an offer of help an answer shows only if it has something that belongs there.
  const isWorthShowing = !offersHelp || (data !== undefined && data.items.length > 0 && data.urgent === isUrgent);
  return (
    <>
      {offersHelp && (
        <HelpOffer
          isUrgent={isUrgent}
          text={category === 'medical' ? undefined : shorten(said.join('\n'), MAX_MESSAGE_LENGTH)}
        />
      )}
      {isWorthShowing && (
        <AnswerCard
          answer={{ ...fetched, data }}
          regionId={regionId}
          limit={offersHelp ? MAX_ITEMS_UNDER_HELP : MAX_ITEMS}
        />
      )}
    </>
  );
}
