import { once } from 'node:events';
import { connect, createServer } from 'node:net';

export async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

/** Stands in front of a port on loopback, so that a test can take the service behind it down and bring it back. */
export async function openGate(targetPort) {
  const sockets = new Set();
  let isDown = false;
  const server = createServer((caller) => {
    if (isDown) return void caller.destroy();
    const target = connect(targetPort, '127.0.0.1');
    for (const [from, to] of [
      [caller, target],
      [target, caller],
    ]) {
      sockets.add(from);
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
    async close() {
      goDown();
      await once(server.close(), 'close');
    },
  };
}
