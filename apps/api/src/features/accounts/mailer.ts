import { CODE_MINUTES } from '@rung/contract';
import { urlToHttpOptions } from 'node:url';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Settings } from '../../settings.ts';

export type Mailer = { sendCode: (email: string, code: string) => Promise<void> };

/** For each of four waits, so that together they end before the app's own 15 s do. */
const WAIT_MS = 3500;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

const serverRefusal = z.object({ command: z.string(), responseCode: z.number() });

/** A mail server quotes the recipient when it refuses, and an address does not belong in a log. */
function withoutAddress(error: unknown): unknown {
  const { data: refusal } = serverRefusal.safeParse(error);
  if (!refusal) return error;
  return new Error(`The mail server answered ${refusal.command} with ${refusal.responseCode}.`);
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL || !MAIL_FROM) return null;
  const url = new URL(SMTP_URL);
  const { protocol, hostname, port, username, password } = url;
  const transport = createTransport({
    // This takes the brackets off an IPv6 address.
    host: urlToHttpOptions(url).hostname ?? undefined,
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
    async sendCode(email, code) {
      try {
        await transport.sendMail({
          from: { name: 'Rung', address: MAIL_FROM },
          to: { name: '', address: email },
          subject: 'Your Rung code',
          text: `Your code is ${code}. It works once, for ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, you can ignore this email.\n`,
        });
      } catch (error) {
        throw withoutAddress(error);
      }
    },
  };
}
