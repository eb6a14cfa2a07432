import * as z from 'zod';
import { MAX_MESSAGE_LENGTH } from './chat.ts';
import { ById, ClientId, endpoint, Id, NoReply, pageOf, Timestamp } from './endpoint.ts';
import { msg } from './language/words.ts';
import { requiredText } from './values/text.ts';

const MAX_TIP_TITLE_LENGTH = 80;

/** It holds no trace of the conversation that it came from. */
export const Tip = z.object({
  id: Id,
  regionId: Id,
  title: z.string(),
  body: z.string(),
  authorName: z.string(),
  /** When the reply was written. */
  writtenAt: Timestamp,
  status: z.enum(['offered', 'approved', 'declined']),
});
export type Tip = z.infer<typeof Tip>;

export const TipText = z.object({
  title: requiredText(MAX_TIP_TITLE_LENGTH, msg('Say what the tip is about.')),
  body: requiredText(MAX_MESSAGE_LENGTH, msg('A tip cannot be empty.')),
});
export type TipText = z.infer<typeof TipText>;

export const TipOffer = TipText.extend({ conversationId: Id, messageId: Id });
export type TipOffer = z.infer<typeof TipOffer>;

export const tipsApi = {
  approved: endpoint({
    method: 'GET',
    path: '/regions/:id/tips',
    summary: 'List a region’s approved tips, newest first',
    access: 'user',
    params: ById,
    reply: pageOf(Tip),
  }),
  list: endpoint({
    method: 'GET',
    path: '/tips',
    summary: 'List the tips that you offered or, for an editor, those of your duty region that were not declined',
    access: ['local_expert', 'editor'],
    reply: pageOf(Tip),
  }),
  offer: endpoint({
    method: 'PUT',
    path: '/tips/:id',
    summary: 'Offer one of your own local-advice replies as a tip',
    access: ['local_expert'],
    params: z.object({ id: ClientId }),
    body: TipOffer,
    reply: Tip,
  }),
  review: endpoint({
    method: 'PUT',
    path: '/tips/:id/review',
    summary: 'Approve a tip of your duty region, or decline it',
    access: ['editor'],
    params: ById,
    body: z.object({ decision: Tip.shape.status.exclude(['offered']) }),
    reply: Tip,
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/tips/:id',
    summary: 'Withdraw a tip of your own',
    access: 'user',
    params: ById,
    reply: NoReply,
  }),
};
