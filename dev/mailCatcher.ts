import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import getPort from 'get-port';
import { SMTPServer } from 'smtp-server';

export type MailCatcher = { settings: { SMTP_URL: string; MAIL_FROM: string }; close: () => void };

/** A mail server on loopback that delivers nothing, and hands over the code in each email. */
export async function catchMail(
  onCode: (email: string, code: string) => void,
): Promise<MailCatcher> {
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData(stream, { envelope }, done) {
      text(stream).then(message => {
        const code = /Your code is (\d+)/.exec(message)?.[1];
        if (code) envelope.rcptTo.forEach(({ address }) => onCode(address, code));
        done();
      }, done);
    },
  });
  const port = await getPort({ host: '127.0.0.1' });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    settings: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'coach@rung.test' },
    close: () => server.close(),
  };
}
