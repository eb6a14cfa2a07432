import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

export async function startMailServer() {
  const inbox = [];
  const state = { isDown: false };
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_from, _session, done) => done(state.isDown ? new Error('Try later') : null),
    onData: (stream, _session, done) => void simpleParser(stream).then((mail) => inbox.push(mail) && done()),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  return {
    inbox,
    state,
    environment: { SMTP_URL, MAIL_FROM: 'help@example.org', PUBLIC_URL: 'https://travel.example.org' },
  };
}
