import type { Transporter } from 'nodemailer';
import { SECOND_MS } from '../../clock.ts';
import { withDeadline } from '../../deadline.ts';
import { reasonOf, SetupError } from '../../setup-error.ts';
import type { Provider } from '../provider.ts';
import type { Mail } from './port.ts';

/** For the whole exchange. Some servers wait several seconds before they greet, to put off spammers. */
const DEADLINE_MS = 20 * SECOND_MS;

export function createSmtpMail(url: string, from: string): Mail & Provider {
  async function connect(): Promise<Transporter> {
    const { createTransport } = await import('nodemailer');
    // A check takes no signal, so these are what close its connection.
    return createTransport({ url, connectionTimeout: DEADLINE_MS, socketTimeout: DEADLINE_MS });
  }

  return {
    name: 'Mail',

    async send({ to, subject, text }) {
      const transport = await connect();
      const message = { from, to: { name: '', address: to }, subject, text };
      await withDeadline(DEADLINE_MS, (signal) => transport.sendMail({ ...message, signal }));
    },

    async check() {
      const transport = await connect();
      await withDeadline(DEADLINE_MS, () => transport.verify()).catch((error: unknown) => {
        throw new SetupError(`The mail server failed: ${reasonOf(error)}. Check SMTP_URL.`);
      });
      return 'The mail server answers, and accepts the connection. No mail was sent.';
    },
  };
}
