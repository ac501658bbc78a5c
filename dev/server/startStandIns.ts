import { startSmtpCapture } from './startSmtpCapture';

/** Starts the local stand-ins for outside services. */
export async function startStandIns() {
  const smtpCapture = await startSmtpCapture();

  return {
    smtpCapture,
    /** The variables that point the server at the stand-ins. */
    environment: {
      SMTP_URL: smtpCapture.url,
    },
    async stop() {
      await Promise.all([smtpCapture.stop()]);
    },
  };
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;
