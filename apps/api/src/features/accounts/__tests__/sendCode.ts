import { createMailer } from '../mailer.ts';

// Run as a process of its own, because Node reads the certificates that it trusts only as it starts.
await createMailer({ SMTP_URL: process.argv[2], MAIL_FROM: 'coach@rung.test' }).sendCode(
  'ada@example.com',
  '123456',
);
