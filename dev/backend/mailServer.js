import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that keeps what it receives. */
export async function startMailServer(onMessage) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acknowledge) {
      const { to, subject, text } = await simpleParser(stream);
      messages.push({ to: to.text, subject, text });
      onMessage?.(messages.at(-1));
      acknowledge();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      MAIL_FROM: 'Haulworthy <no-reply@example.com>',
    },
    listMessages: (to) => messages.filter((message) => message.to === to),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
