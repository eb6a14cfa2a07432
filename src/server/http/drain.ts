import type { Server } from 'node:http';

/** A page that is streamed from a file gathers more than the ten at which Node.js writes a warning into the log. */
const MAX_REPLY_LISTENERS = 30;

/** Returns a function that stops listening, and resolves once the open requests are answered or `graceMs` has passed. */
export function drainable(server: Server): (graceMs: number) => Promise<void> {
  let open = 0;
  let onIdle: (() => void) | undefined;
  function finish(): void {
    if (--open === 0) onIdle?.();
  }
  server.prependListener('request', (_request, response) => {
    open++;
    response.setMaxListeners(MAX_REPLY_LISTENERS).on('close', finish);
    // Or a busy connection would keep bringing more.
    if (onIdle) response.setHeader('connection', 'close');
  });

  return (graceMs) =>
    new Promise((resolve) => {
      onIdle = resolve;
      server.close();
      setTimeout(resolve, graceMs).unref();
      if (open === 0 || graceMs === 0) resolve();
    });
}
