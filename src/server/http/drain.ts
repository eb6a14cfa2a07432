import type { Server } from 'node:http';

/** Returns a function that stops listening, and resolves once the open requests are answered or `graceMs` has passed. */
export function drainable(server: Server): (graceMs: number) => Promise<void> {
  let open = 0;
  let onIdle: (() => void) | undefined;
  function finish(): void {
    if (--open === 0) onIdle?.();
  }
  server.prependListener('request', (_request, response) => {
    open++;
    // A streamed reply already has as many listeners as Node.js allows without a warning.
    response.setMaxListeners(response.getMaxListeners() + 1).on('close', finish);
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
