import type { ReactNode } from 'react';
import { hasDanger } from '../../../contract/answers/danger.ts';
import type { Conversation } from '../../../contract/chat.ts';
import { AnswerCard } from './AnswerCard.tsx';
import { useAnswer } from './answering.ts';
import { Danger } from './Danger.tsx';

/** More would push the question off a small screen. */
const MAX_ITEMS = 3;

/** Only the traveller sees it. It is no message, so the queue and the expert know nothing of it. */
export default function ChatAnswer({
  conversation: { regionId, category },
  texts,
}: {
  conversation: Conversation;
  texts: string[];
}): ReactNode {
  const answer = useAnswer(regionId, texts[0] ?? '', category);
  const isUrgent = texts.some(hasDanger);
  // An answer to an earlier question must not come between a later alarm and its call button.
  const isOvertaken = isUrgent && !answer.data?.urgent;
  return (
    <>
      {isUrgent && <Danger />}
      {!isOvertaken && <AnswerCard answer={answer} regionId={regionId} limit={MAX_ITEMS} />}
    </>
  );
}
