import type { Mail } from './port.ts';

export function createSmtpMail(url: string, from: string): Mail {
  return {
    async send({ to, subject, text }) {
      const { createTransport } = await import('nodemailer');
      await createTransport(url).sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
