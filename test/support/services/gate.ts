import { once } from 'node:events';
import { connect, createServer } from 'node:net';

export async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

/**
 * Stands in front of a port on loopback, so that a test can take the service behind it down and bring it back.
 * Given a function, it asks that for the port of each connection, and hangs up where there is none.
 */
export async function openGate(targetPort) {
  const sockets = new Set();
  let isDown = false;
  let isHung = false;
  const server = createServer((caller) => {
    const port = typeof targetPort === 'function' ? targetPort() : targetPort;
    if (isDown || !port) return void caller.destroy();
    const target = connect(port, '127.0.0.1');
    for (const [from, to] of [
      [caller, target],
      [target, caller],
    ]) {
      sockets.add(from);
      if (isHung) from.cork();
      from.setNoDelay().pipe(to);
      from.on('error', () => to.destroy()).on('close', () => sockets.delete(from));
    }
  });
  const host = `127.0.0.1:${await listenOnLoopback(server)}`;

  function goDown() {
    isDown = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    host,
    goDown,
    comeBack() {
      isDown = false;
    },
    /** Holds back what the open connections carry, until the function that it returns is called. */
    stall() {
      const stalled = [...sockets];
      for (const socket of stalled) socket.cork();
      return () => stalled.map((socket) => socket.uncork());
    },
    /** Like `stall`, but new connections are accepted and held back too. */
    hang() {
      isHung = true;
      for (const socket of sockets) socket.cork();
      return () => {
        isHung = false;
        for (const socket of sockets) socket.uncork();
      };
    },
    async close() {
      goDown();
      await once(server.close(), 'close');
    },
  };
}
