import type { MessageContent } from '../../../contract/chat.ts';
import { DAY_MS } from '../../clock.ts';
import type { Quota } from '../../db/quotas.ts';

const BULKY_FROM_BYTES = 2000;

/** Length counts what a reader sees, so one message can weigh over 100 kB. Short ones are never refused. */
export const BULKY_MESSAGES: Quota = {
  name: 'bulky-message',
  max: 1000,
  windowMs: DAY_MS,
  refusal: 'You have reached today’s limit for long messages, but can still send short ones',
  code: 'daily_limit',
};

export function isBulky(content: MessageContent): boolean {
  return Buffer.byteLength(JSON.stringify(content)) > BULKY_FROM_BYTES;
}
