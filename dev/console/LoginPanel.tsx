import { createSessionToken } from './api';
import type { ConsoleState } from './consoleState';
import ErrorBanner from './ErrorBanner';
import { useAction } from './useAction';

export default function LoginPanel({
  previewUrl,
  testLogins,
}: Pick<ConsoleState, 'previewUrl' | 'testLogins'>) {
  const { runAction, errorMessage } = useAction();

  async function openPreview(email: string): Promise<void> {
    const query = new URLSearchParams({
      apiUrl: location.origin,
      token: await createSessionToken(email),
    });
    window.open(`${previewUrl}/?${query}`);
  }

  return (
    <section className="card">
      <h2>Test logins</h2>
      {testLogins.map(({ email, description }) => (
        <div className="row" key={email}>
          <div className="row-text">
            <strong>{email}</strong>
            <span className="muted">{description}</span>
          </div>
          <button
            className="primary"
            aria-label={`Open app as ${email}`}
            onClick={() => runAction(() => openPreview(email))}
          >
            Open app
          </button>
        </div>
      ))}
      <ErrorBanner message={errorMessage} />
    </section>
  );
}
