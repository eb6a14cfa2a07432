/**
 * Twilio's client leaves some of its own requests unhandled when its socket closes while it opens a conversation.
 * An error that arose in our code, or in the server's `twilio` package, is never taken for one of those.
 */
export function isTwilioNoise({ name = '', message = '', stack = '' }) {
  const frames = stack.split('\n').filter((line) => /^\s+at /.test(line));
  const origin = frames.find((frame) => !/node_modules\/(?!@?twil)|node:|<anonymous>\)?$/.test(frame)) ?? '';
  // The browser's bundle holds our adapter too, so there the words must fit as well.
  const isLostLink = /Unable to connect|disconnected|Twilsock|SyncError/.test(`${name} ${message}`);
  return /node_modules\/(@twilio|twilsock|twilio-sync)\//.test(origin) || (isLostLink && /twilio-client-/.test(origin));
}
