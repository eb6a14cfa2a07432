import type { ReactNode } from 'react';
import type { ChatCard, Conversation } from '../../../contract/chat.ts';
import { privateWalksApi } from '../../../contract/private-walks.ts';
import { MakeWalk } from './MakeWalk.tsx';

export default function ChatWalk({
  conversation,
  cards,
}: {
  conversation: Conversation;
  cards: ChatCard[];
}): ReactNode {
  if (conversation.category !== 'local') return null;
  const places = new Set(cards.filter(({ kind }) => kind === 'listing').map(({ id }) => id));
  return <MakeWalk endpoint={privateWalksApi.fromChat} id={conversation.id} placeCount={places.size} />;
}
