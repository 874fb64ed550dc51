import { CODE_MINUTES } from '@rung/contract';
import { createTransport } from 'nodemailer';
import type { Settings } from '../../settings.ts';

export type Mailer = { sendCode: (email: string, code: string) => Promise<unknown> };

/** For each of four waits, so that together they end before the app's own 15 s do. */
const WAIT_MS = 3500;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL || !MAIL_FROM) return null;
  const { protocol, hostname, port, username, password } = new URL(SMTP_URL);
  const transport = createTransport({
    host: hostname,
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    // Otherwise a server that offers no STARTTLS would be sent the code in clear text.
    requireTLS: !LOOPBACK.includes(hostname),
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    dnsTimeout: WAIT_MS,
    connectionTimeout: WAIT_MS,
    greetingTimeout: WAIT_MS,
    socketTimeout: WAIT_MS,
  });

  return {
    sendCode: (email, code) =>
      transport.sendMail({
        from: { name: 'Rung', address: MAIL_FROM },
        to: { name: '', address: email },
        subject: 'Your Rung code',
        text: `Your code is ${code}. It works once, for ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, you can ignore this email.\n`,
      }),
  };
}
