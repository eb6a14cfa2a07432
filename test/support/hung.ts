import { once } from 'node:events';
import { createServer } from 'node:net';
import { listenOnLoopback } from './services/gate.ts';

/** A service on loopback that says `greeting`, lets `answer` say something to a request, and then hangs. */
export async function startHungService({ greeting = '', answer = (_request) => '' } = {}) {
  const open = new Set();
  const requests = [];
  const server = createServer((socket) => {
    open.add(socket);
    socket.on('error', () => undefined).on('close', () => open.delete(socket));
    socket.write(greeting);
    socket.once('data', (request) => {
      requests.push(String(request));
      socket.write(answer(String(request)));
      server.emit('asked');
    });
  });
  return {
    host: `127.0.0.1:${await listenOnLoopback(server)}`,
    requests,
    open,
    async asked(times = 1) {
      while (requests.length < times) await once(server, 'asked');
    },
    close() {
      server.close();
      for (const socket of open) socket.destroy();
    },
  };
}

export async function startHungMail() {
  const smtp = await startHungService({ greeting: '220 mail.example.org ESMTP\r\n' });
  const from = { MAIL_FROM: 'help@example.org', PUBLIC_URL: 'https://travel.example.org' };
  return { ...smtp, environment: { SMTP_URL: `smtp://${smtp.host}`, ...from } };
}
