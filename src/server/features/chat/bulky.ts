import { DAY_MS } from '../../clock.ts';
import type { Quota } from '../../db/quotas.ts';
import type { MessageRow } from '../../db/tables/chat.ts';

/** More than a message of full length takes in Arabic, Chinese or Russian. */
const BULKY_FROM_BYTES = 8000;

/** Length counts what a reader sees, so one message can weigh over 100 kB. Short ones are never refused. */
export const BULKY_MESSAGES: Quota = {
  name: 'bulky-message',
  max: 1000,
  windowMs: DAY_MS,
  refusal: 'You have reached today’s limit for long messages, but can still send short ones',
  code: 'daily_limit',
};

export function isBulky({ body, card }: MessageRow): boolean {
  return Buffer.byteLength(body + (card ?? '')) > BULKY_FROM_BYTES;
}
