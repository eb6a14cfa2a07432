import { isPlainObject, pick } from 'es-toolkit';
import type { EventKind } from '../../../contract/realtime.ts';
import type { TwilioMessage } from './twilio-api.ts';

/** Twilio's limits. Ours counts what a reader sees as one character, so a message can be over these. */
const MAX_BODY_LENGTH = 1600;
const MAX_ATTRIBUTE_BYTES = 4000;

/** Tells a device that something has changed, and Twilio nothing. */
export function toHint(event: string): TwilioMessage {
  return { body: event, attributes: { event, fetch: true } };
}

export function toMessage(
  { type: event, openFields }: Pick<EventKind<unknown>, 'type' | 'openFields'>,
  data: unknown,
  { mayCarryData }: { mayCarryData: boolean },
): TwilioMessage {
  if (data === null) return { body: event, attributes: { event } };
  if (!isPlainObject(data)) return toHint(event);
  if (!mayCarryData)
    return openFields ? { body: event, attributes: { ...pick(data, openFields), event } } : toHint(event);
  const { body, ...rest } = data;
  const message =
    typeof body === 'string' && body !== ''
      ? { body, attributes: { ...rest, event } }
      : { body: event, attributes: { ...data, event } };
  const fits =
    message.body.length <= MAX_BODY_LENGTH &&
    Buffer.byteLength(JSON.stringify(message.attributes)) <= MAX_ATTRIBUTE_BYTES;
  return fits ? message : toHint(event);
}
