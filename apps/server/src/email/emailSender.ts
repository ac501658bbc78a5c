import nodemailer from 'nodemailer';

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface EmailSender {
  send(email: Email): Promise<void>;
  close(): void;
}

interface SmtpConfig {
  url: string;
  from: string;
  /** Refuses to send unless the connection is encrypted. */
  isTlsRequired: boolean;
}

const SMTP_TIMEOUT_MS = 15_000;
// Above the reminder pool's concurrency, so that no reminder or sign-in code waits for a connection.
const MAX_SMTP_CONNECTIONS = 10;

export function createSmtpEmailSender({
  url,
  from,
  isTlsRequired,
}: SmtpConfig): EmailSender {
  const { protocol, hostname, port, username, password } = new URL(url);
  const transport = nodemailer.createTransport({
    pool: true,
    maxConnections: MAX_SMTP_CONNECTIONS,
    host: hostname,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: isTlsRequired,
    auth: username
      ? {
          user: decodeURIComponent(username),
          pass: decodeURIComponent(password),
        }
      : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send(email) {
      await transport.sendMail({ from, ...email });
    },
    close: () => transport.close(),
  };
}
