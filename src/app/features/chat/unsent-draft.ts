import { useEffect } from 'react';
import * as z from 'zod';
import { ChatCard } from '../../../contract/chat.ts';
import { useEngine, useStore } from '../../runtime/context.ts';
import { useDraft } from '../../runtime/draft.ts';
import { createHandOver, NamedPlace, type Question } from './ask-local.ts';

const Text = z.string();
const Card = ChatCard.optional();
const Place = NamedPlace.optional();

interface UnsentDraft extends Question {
  setText(text: string): void;
  setCard(card: Question['card']): void;
  setPlace(place: Question['place']): void;
}

/** What is in a chat's text box. A question from another screen goes after whatever was typed. */
export function useUnsentDraft(conversationId: string): UnsentDraft {
  const [text, setText] = useDraft(`chat ${conversationId}`, Text, '');
  const [place, setPlace] = useDraft(`chat place ${conversationId}`, Place, undefined);
  const [card, setCard] = useDraft(`chat card ${conversationId}`, Card, undefined);
  const handOver = useEngine(createHandOver);
  const question = useStore(handOver);
  useEffect(() => {
    if (question?.conversationId !== conversationId || text === undefined) return;
    handOver.set(undefined);
    if (!text.includes(question.text.trim())) setText(`${text.trim()}\n${question.text}`.trimStart());
    setPlace(question.place);
    setCard(question.card);
  });
  return { text: text ?? '', setText, place, setPlace, card, setCard };
}
