import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Email } from '../../apps/server/src/email/emailSender';

interface SmtpCapture {
  url: string;
  emails: Email[];
  /** Mail to these addresses is refused with a temporary error. */
  refusedRecipients: Set<string>;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every email in memory. */
export async function startSmtpCapture(): Promise<SmtpCapture> {
  const emails: Email[] = [];
  const refusedRecipients = new Set<string>();

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      const refusal = Object.assign(new Error('Mailbox unavailable'), {
        responseCode: 450,
      });
      callback(refusedRecipients.has(address) ? refusal : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream, { skipTextToHtml: true }).then(
        ({ subject = '', text = '', html }) => {
          for (const { address } of session.envelope.rcptTo) {
            emails.push({ to: address, subject, text, html: html || '' });
          }
          callback();
        },
        callback,
      );
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emails,
    refusedRecipients,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
