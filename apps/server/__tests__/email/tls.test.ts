import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpEmailSender } from '../../src/email/emailSender';

/** By default, the server offers STARTTLS with a self-signed certificate. */
async function sendEmailToServer(serverOptions) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    ...serverOptions,
  }).on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const emailSender = createSmtpEmailSender({
    url: `smtp://127.0.0.1:${listener.address().port}`,
    from: 'hello@tuckaway.example',
    isTlsRequired: true,
  });
  onTestFinished(() => {
    emailSender.close();
    smtpServer.close();
  });
  await emailSender.send({ to: 'user@users.example', text: '123456' });
}

it('refuses a mail server without TLS', async () => {
  await expect(
    sendEmailToServer({ disabledCommands: ['STARTTLS'] }),
  ).rejects.toThrow('STARTTLS');
});

it('refuses a mail server with an invalid certificate', async () => {
  await expect(sendEmailToServer({})).rejects.toThrow('certificate');
});
