import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, vi } from 'vitest';

/** Starts an SMTP server without TLS on loopback. It stops after the test file's last test. */
export async function startSmtpServer() {
  const inbox: { recipients: string[]; mail: ParsedMail }[] = [];
  /** Each address is refused at its next delivery, with a reply that quotes it. */
  const refusedAddresses = new Set<string>();
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ username, password }, _session, callback) {
      const isValid = username === 'iou' && password === 'p@ssword';
      callback(isValid ? null : new Error('Invalid credentials'), { user: username });
    },
    onRcptTo({ address }, _session, callback) {
      callback(refusedAddresses.delete(address) ? new Error(`Refused ${address}`) : null);
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      inbox.push({ recipients, mail: await simpleParser(stream) });
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => new Promise<void>((resolve) => server.close(resolve)));

  const { port } = server.server.address() as AddressInfo;
  return {
    configuration: {
      SMTP_URL: `smtp://iou:p%40ssword@127.0.0.1:${port}`,
      SMTP_REQUIRE_TLS: 'false' as const,
      MAIL_FROM: 'IOU <no-reply@iou.example>',
    },
    refusedAddresses,
    /** Waits for a mail to `address`, and removes it from the inbox. */
    receiveMail(address: string): Promise<ParsedMail> {
      return vi.waitUntil(
        () => {
          const index = inbox.findIndex(({ recipients }) => recipients.includes(address));
          return index >= 0 && inbox.splice(index, 1)[0]!.mail;
        },
        { timeout: 30_000, interval: 10 },
      );
    },
  };
}
