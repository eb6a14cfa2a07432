import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished } from 'vitest';
import { accountApi } from '../../src/contract/account.ts';
import { assistApi } from '../../src/contract/assist.ts';
import { notificationsApi } from '../../src/contract/notifications.ts';
import { BREAKDOWN } from '../support/assist.ts';
import { startPushService } from '../support/push-service.ts';
import { listenOnLoopback } from '../support/services/gate.ts';
import { MUNICH } from '../support/world.ts';

const RESETS = 8;
const PATIENCE = { timeout: 120_000, interval: 100 };

/** A mail server and a push service, which can be made to hang in the middle of a call. */
export async function startProviders() {
  let hanging = Promise.resolve();
  const [mailed, heldMails] = [new Set(), new Set()];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) => void (heldMails.add(address) && hanging.then(() => done())),
    onData: (stream, { envelope }, done) =>
      void stream.resume().on('end', () => mailed.add(envelope.rcptTo[0].address) && done()),
  });
  // Its callers are killed.
  smtp.on('error', () => undefined);
  const SMTP_URL = `smtp://127.0.0.1:${await listenOnLoopback(smtp.server)}`;
  const push = await startPushService();
  onTestFinished(() => void smtp.close());
  onTestFinished(push.close);

  return {
    environment: { SMTP_URL, MAIL_FROM: 'help@example.org', PUBLIC_URL: 'https://example.org', ...push.environment },
    /** These devices hang with the rest. */
    push: {
      subscribe: (person) =>
        push.subscribe(person, Object.assign(push.newDevice(), { beforeAnswering: () => hanging })),
    },

    /** An accident, away from the crowd, must reach the one device that still answers. No mail may be lost. */
    async hangWhile({ person }, openDevice, meanwhile) {
      const operator = openDevice(await person('operator', { region: 'munich' }));
      const phone = push.newDevice();
      await operator.insist(notificationsApi.subscribe, { body: phone.target });
      const forgetful = await Promise.all(range(RESETS).map(() => person()));
      const emails = expect.arrayContaining(forgetful.map(({ email }) => email));
      const traveller = openDevice(forgetful[0]);

      let release = () => undefined;
      hanging = new Promise((resolve) => {
        release = () => void resolve();
      });
      for (const { email } of forgetful) await traveller.insist(accountApi.requestReset, { body: { email } });
      await expect.poll(() => [...heldMails], PATIENCE).toEqual(emails);
      const body = { ...BREAKDOWN, ...MUNICH, type: 'accident' };
      const id = randomUUID();
      await traveller.insist(assistApi.request, { params: { id }, body });
      await expect.poll(() => phone.received.map(({ tag }) => tag), PATIENCE).toContain(id);
      await meanwhile();
      release();
      await expect.poll(() => [...mailed], PATIENCE).toEqual(emails);
    },
  };
}
